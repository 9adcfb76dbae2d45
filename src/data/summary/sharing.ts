export interface SharedPhoto {
  /** Where the stored photo is. */
  uri: string;
  /** The file name that the recipient sees. */
  fileName: string;
}

export interface SharedContent {
  subject: string;
  text: string;
  photos: SharedPhoto[];
}

export interface Sharing {
  /** Resolves when the user has shared or cancelled, and the temporary files are removed. */
  openShareSheet(content: SharedContent): Promise<void>;
  /** Removes the files of a share that was interrupted by the app's termination. */
  removeTemporaryFiles(): Promise<void>;
}
