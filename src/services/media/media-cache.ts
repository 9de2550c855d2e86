import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { CACHE_DIRECTORY } from '../../constants/files';
import { assertOnline } from '../http/api-error';
import type { Services } from '../types';

/** Returns the local URI of an upload. An upload never changes, so it is downloaded once. */
export async function loadMediaFile(
  { device, http }: Services,
  path: string,
): Promise<string> {
  const cachePath = `${CACHE_DIRECTORY}/media/${path}`;
  if (!(await device.files.hasFile(cachePath))) {
    assertOnline(device.network);
    await http.download(
      mediaEndpoints.downloadMedia,
      { params: { path } },
      cachePath,
    );
  }
  return device.files.getUri(cachePath);
}
