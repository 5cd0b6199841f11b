/** What iOS shows when it asks. The web view needs all but the first, for a site's upload field and for saving its images. */
export const permissions = {
  NSLocationWhenInUseUsageDescription: 'Zveno uses your location to find the nearest centre.',
  NSCameraUsageDescription: 'The company site uses the camera when you attach a photo to it.',
  NSMicrophoneUsageDescription: 'The company site uses the microphone when you attach a video to it.',
  NSPhotoLibraryUsageDescription: 'The company site uses your photos when you attach one to it.',
  NSPhotoLibraryAddUsageDescription:
    'Zveno adds a picture to your photos when you save it from the company site.',
};
