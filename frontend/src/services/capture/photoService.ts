/** The device functions that the scan flow needs, which the entry point passes in. */
export interface PhotoService {
  /** Writes an upload-sized JPEG copy of the image at `uri` and resolves to the copy's URI. */
  compressPhoto: (uri: string) => Promise<string>;
  /** Deletes the file at `uri` if the app created it. A library photo is never deleted. */
  deletePhoto: (uri: string) => void;
  appendPhoto: (form: FormData, fieldName: string, uri: string) => void | Promise<void>;
  /** Opens the system settings in which the diner can allow the camera. */
  openSettings: () => Promise<void>;
}
