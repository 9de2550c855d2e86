import type {
  DownloadRequest,
  Files,
  StoredFile,
} from '../../src/device/files';

function requireContent(files: Map<string, Buffer>, key: string): Buffer {
  const content = files.get(key);
  if (!content) {
    throw new Error(`No file exists at ${key}.`);
  }
  return content;
}

export class MemoryFiles implements Files {
  /** Keyed by relative path. */
  readonly storedFiles = new Map<string, Buffer>();
  /** Keyed by URI. */
  readonly temporaryFiles = new Map<string, Buffer>();
  readonly exportedFiles: StoredFile[] = [];
  private temporaryFileCount = 0;

  /** Returns the URI, as the camera or a picker would. */
  createTemporaryFile(content: Buffer): string {
    const uri = `memory://temporary/${this.temporaryFileCount++}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  getUri(path: string) {
    return `memory://files/${path}`;
  }

  async hasFile(path: string) {
    return this.storedFiles.has(path);
  }

  async importFile(sourceUri: string, path: string) {
    this.storedFiles.set(
      path,
      this.storedFiles.get(sourceUri.replace(this.getUri(''), '')) ??
        requireContent(this.temporaryFiles, sourceUri),
    );
  }

  async deleteTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
  }

  async deletePath(path: string) {
    [...this.storedFiles.keys()]
      .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
      .forEach(filePath => this.storedFiles.delete(filePath));
  }

  appendToForm(
    form: FormData,
    fieldName: string,
    { path, name, mime }: StoredFile,
  ) {
    form.append(
      fieldName,
      new File([new Uint8Array(requireContent(this.storedFiles, path))], name, {
        type: mime,
      }),
    );
  }

  async downloadFile({ url, headers, path, onProgress }: DownloadRequest) {
    const response = await fetch(url, { headers });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.status === 200) {
      this.storedFiles.set(path, content);
      onProgress?.(1);
    }
    return { status: response.status };
  }

  async exportFile(file: StoredFile) {
    this.exportedFiles.push(file);
    return true;
  }
}
