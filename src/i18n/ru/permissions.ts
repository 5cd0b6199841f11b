import type * as english from '../en/permissions';
import type { Translated } from '../translated';

export const permissions: Translated<typeof english.permissions> = {
  NSLocationWhenInUseUsageDescription: 'Геопозиция нужна, чтобы найти ближайший центр.',
  NSCameraUsageDescription: 'Камера нужна, чтобы прикрепить фото на сайте компании.',
  NSMicrophoneUsageDescription: 'Микрофон нужен, чтобы прикрепить видео на сайте компании.',
  NSPhotoLibraryUsageDescription: 'Доступ к фото нужен, чтобы прикрепить снимок на сайте компании.',
  NSPhotoLibraryAddUsageDescription:
    'Доступ нужен, чтобы сохранить в «Фото» изображение, выбранное на сайте компании.',
};
