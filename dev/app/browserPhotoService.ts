import { compressPhoto } from '@/services/capture/compressPhoto';
import type { PhotoService } from '@/services/capture/photoService';

/** Stands in for the file system and the system settings, which a browser lacks. */
export const browserPhotoService: PhotoService = {
  compressPhoto,
  deletePhoto: (uri) => URL.revokeObjectURL(uri),
  async appendPhoto(form, fieldName, uri) {
    const response = await fetch(uri);
    form.append(fieldName, await response.blob(), 'page.jpg');
  },
  openSettings() {
    window.alert("In a browser, allow the camera in this site's settings, then reload the page.");
    return Promise.resolve();
  },
};
