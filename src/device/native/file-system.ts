import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/** Holds everything that the app stores, apart from keystore items. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;

/** Excluded from iOS backups, because the storage key is not restored. */
export function createDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export function toFileUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
