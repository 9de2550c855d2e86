export interface PickedFile {
  /** Temporary file; `Files.importFile` makes a durable copy. */
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Each picker resolves with an empty array when it is cancelled. */
export interface Pickers {
  /** Requests the camera permission, and rejects unless it is granted. */
  takePhoto(): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickPdfs(): Promise<PickedFile[]>;
}
