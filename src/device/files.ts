export interface StoredFile {
  path: string;
  name: string;
  mime: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress?(fraction: number): void;
}

/**
 * The app's private, durable files. Every `path` is relative, because the iOS
 * container moves between updates. Parent directories are created on write.
 */
export interface Files {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Copies a temporary file from the camera or a picker to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a temporary file from the camera or a picker, if it exists. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes a file or a whole directory, if it exists. */
  deletePath(path: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: StoredFile): void;
  /**
   * Resolves with the HTTP status, and rejects on a network failure or timeout.
   * `path` is written only by a complete response with status 200.
   */
  downloadFile(request: DownloadRequest): Promise<{ status: number }>;
  /** Opens the system's save dialog. Resolves false when it is cancelled. */
  exportFile(file: StoredFile): Promise<boolean>;
}
