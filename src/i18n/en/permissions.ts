/** What iOS shows when it asks. A site's upload field crashes the app without the last three. */
export const permissions = {
  NSLocationWhenInUseUsageDescription: 'Zveno uses your location to find the nearest centre.',
  NSCameraUsageDescription: 'The company site uses the camera when you attach a photo to it.',
  NSMicrophoneUsageDescription: 'The company site uses the microphone when you attach a video to it.',
  NSPhotoLibraryUsageDescription: 'The company site uses your photos when you attach one to it.',
};
