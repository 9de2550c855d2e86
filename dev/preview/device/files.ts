import axios from 'axios';
import { delMany, entries, set } from 'idb-keyval';
import type { Files } from '../../../src/device/files';

const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Files persist in IndexedDB, and are loaded first as `getUri` is synchronous. */
export async function loadFiles(): Promise<Files> {
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();

  function registerFile(path: string, blob: Blob) {
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeFile(path: string, blob: Blob) {
    await set(path, blob);
    registerFile(path, blob);
  }

  function getFile(path: string) {
    const file = filesByPath.get(path);
    if (!file) {
      throw new Error(`No file exists at path "${path}".`);
    }
    return file;
  }

  for (const [path, blob] of await entries<string, Blob>()) {
    registerFile(path, blob);
  }

  return {
    getUri: path => filesByPath.get(path)?.uri ?? 'data:,',
    hasFile: async path => filesByPath.has(path),
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeFile(path, await response.blob());
    },
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    async deletePath(path) {
      const filePaths = [...filesByPath.keys()].filter(
        filePath => filePath === path || filePath.startsWith(`${path}/`),
      );
      filePaths.forEach(filePath => filesByPath.delete(filePath));
      await delMany(filePaths);
    },
    appendToForm(form, fieldName, { path, name, mime }) {
      form.append(
        fieldName,
        new File([getFile(path).blob], name, { type: mime }),
      );
    },
    async downloadFile({ url, headers, path, onProgress }) {
      const { status, data } = await axios.get<Blob>(url, {
        headers,
        responseType: 'blob',
        timeout: DOWNLOAD_TIMEOUT_MS,
        validateStatus: null,
        onDownloadProgress: event => onProgress?.(event.progress ?? 0),
      });
      if (status === 200) {
        await writeFile(path, data);
      }
      return { status };
    },
    async exportFile({ path, name }) {
      const link = document.createElement('a');
      link.href = getFile(path).uri;
      link.download = name;
      link.click();
      return true;
    },
  };
}
