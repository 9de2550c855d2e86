import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { SERVER_TIME_HEADER } from '@muster/domain/api/headers';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { saveDocuments } from '@react-native-documents/picker';
import { v4 as createUuid } from 'uuid';
import type { DownloadRequest, Files } from '../files';
import { ignoreCancellation } from './document-picker-errors';
import {
  DATA_DIRECTORY,
  deleteIfExists,
  toFilePath,
  toFileUri,
} from './file-system';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;
const DOWNLOAD_TOTAL_TIMEOUT_MS = 5 * MINUTE_MS;
const PROGRESS_INTERVAL_MS = 200;

function resolvePath(path: string): string {
  return `${DATA_DIRECTORY}/files/${path}`;
}

function getUri(path: string): string {
  return toFileUri(resolvePath(path));
}

/** iOS refuses to copy or move onto an existing file, so that is deleted. */
async function prepareDestination(path: string): Promise<string> {
  const destination = resolvePath(path);
  await mkdir(destination.slice(0, destination.lastIndexOf('/')));
  await deleteIfExists(destination);
  return destination;
}

async function runInTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${CachesDirectoryPath}/${createUuid()}`;
  await mkdir(directory);
  try {
    return await action(directory);
  } finally {
    await deleteIfExists(directory);
  }
}

/** False for the response of a captive portal or a proxy. */
function isServerResponse(headers: Record<string, string>): boolean {
  return Object.keys(headers).some(
    name => name.toLowerCase() === SERVER_TIME_HEADER,
  );
}

/** Resolves with the HTTP status, which can be an error status. */
function fetchToFile(
  { url, headers, onProgress }: DownloadRequest,
  toFile: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    let isIntercepted = false;
    const job = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      backgroundTimeout: DOWNLOAD_TOTAL_TIMEOUT_MS,
      begin: response => {
        isIntercepted = !isServerResponse(response.headers);
      },
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // On iOS a resumable failure calls this and never settles job.promise.
      resumable: () => reject(new Error('The download was interrupted.')),
    });
    job.promise.then(
      ({ statusCode }) =>
        isIntercepted
          ? reject(
              new Error(`The response has no ${SERVER_TIME_HEADER} header.`),
            )
          : resolve(statusCode),
      reject,
    );
  });
}

export const files: Files = {
  getUri,

  hasFile: path => exists(resolvePath(path)),

  async importFile(sourceUri, path) {
    await copyFile(toFilePath(sourceUri), await prepareDestination(path));
  },

  deleteTemporaryFile: uri => deleteIfExists(toFilePath(uri)),

  deletePath: path => deleteIfExists(resolvePath(path)),

  appendToForm(form, fieldName, { path, name, mime }) {
    form.append(fieldName, { uri: getUri(path), name, type: mime });
  },

  downloadFile: request =>
    runInTemporaryDirectory(async directory => {
      const temporaryPath = `${directory}/download`;
      const status = await fetchToFile(request, temporaryPath);
      if (status === 200) {
        await moveFile(temporaryPath, await prepareDestination(request.path));
      }
      return { status };
    }),

  exportFile: ({ path, name, mime }) =>
    runInTemporaryDirectory(async directory => {
      // iOS ignores fileName and names the saved file after its source.
      const namedCopyPath = `${directory}/${name}`;
      await copyFile(resolvePath(path), namedCopyPath);
      const [result] = await saveDocuments({
        sourceUris: [toFileUri(namedCopyPath)],
        fileName: name,
        mimeType: mime,
        copy: true,
      }).catch(ignoreCancellation);
      if (result?.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return result !== undefined;
    }),
};
