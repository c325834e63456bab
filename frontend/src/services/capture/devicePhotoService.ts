import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { compressPhoto } from './compressPhoto';
import type { PhotoService } from './photoService';

/** The cache subdirectories of expo-camera, expo-image-picker and expo-image-manipulator. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Also deletes the photos that remain when the system ended the app during a scan. */
export function createDevicePhotoService(): PhotoService {
  for (const name of PHOTO_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  return {
    compressPhoto,
    deletePhoto(uri) {
      if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
    },
    appendPhoto(form, fieldName, uri) {
      // React Native's FormData streams a file from this descriptor; the DOM typings lack it.
      form.append(fieldName, { uri, name: 'page.jpg', type: 'image/jpeg' } as unknown as Blob);
    },
    openSettings: () => Linking.openSettings(),
  };
}
