export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to the file in base64, or to null if the user cancels, and leaves no copy on disk.
   * The file may still hold metadata. Call it through `pickPhoto`.
   */
  pickImage(source: PhotoSource, maxSide: number): Promise<string | null>;
  /** Deletes the copies that remain when the app is terminated during a pick. */
  deleteTemporaryFiles(): Promise<void>;
}

/** The app's private photo directory. Records keep file names, because its path can change. */
export interface PhotoStorage {
  writePhoto(fileName: string, base64: string): Promise<void>;
  /** Also resolves when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
  listPhotos(): Promise<string[]>;
  getPhotoUri(fileName: string): string;
}
