import './support/mock-libraries';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickers } from '../../src/device/native/pickers';
import { fileContents } from './support/memory-file-system';
import { getLastArguments } from './support/mock-controls';

const URI = 'file:///tmp/picked';

beforeEach(() => {
  fileContents.set('/tmp/picked', '12345');
});

describe('photo pickers', () => {
  it('makes the library re-encode photos', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [] });

    await pickers.pickPhotos(1);

    expect(getLastArguments(launchImageLibrary)[0].quality).toBeLessThan(1);
  });

  it.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('reports a re-encoded photo labelled %s as %s', async (type, mime) => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ assets: [{ uri: URI, type }] });

    expect(await pickers.pickPhotos(1)).toMatchObject([
      { uri: URI, mime, sizeBytes: 5 },
    ]);
  });

  it('gives each photo its own name', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ assets: [{ uri: URI }, { uri: URI }] });

    const photos = await pickers.pickPhotos(2);

    expect(new Set(photos.map(photo => photo.name)).size).toBe(2);
  });

  it('enforces maxCount when the system picker does not', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ assets: Array(3).fill({ uri: URI }) });

    expect(await pickers.pickPhotos(2)).toHaveLength(2);
  });

  it('returns no file when cancelled', async () => {
    jest.mocked(launchCamera).mockResolvedValueOnce({ didCancel: true });

    expect(await pickers.takePhoto()).toEqual([]);
  });

  it('rejects when the library resolves with an error', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

    await expect(pickers.takePhoto()).rejects.toThrow('camera_unavailable');
  });

  it('does not open the camera without its permission', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await expect(pickers.takePhoto()).rejects.toThrow('permission is blocked');
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('PDF picker', () => {
  const document = {
    uri: 'content://documents/1',
    name: null,
    size: null,
    type: null,
    error: null,
    nativeType: null,
    isVirtual: false,
    convertibleToMimeTypes: null,
    hasRequestedType: true,
  };

  it('supplies the name, type and size that a provider omits', async () => {
    jest.mocked(pick).mockResolvedValueOnce([document]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([
        { status: 'success', sourceUri: document.uri, localUri: URI },
      ]);

    expect(await pickers.pickPdfs()).toEqual([
      { uri: URI, name: 'document.pdf', mime: 'application/pdf', sizeBytes: 5 },
    ]);
  });

  it('rejects when the local copy resolves with an error', async () => {
    jest.mocked(pick).mockResolvedValueOnce([document]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([
        { status: 'error', sourceUri: document.uri, copyError: 'No space' },
      ]);

    await expect(pickers.pickPdfs()).rejects.toThrow('No space');
  });

  it('returns no file when cancelled', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickPdfs()).toEqual([]);
  });

  it('rejects on any other error', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(pickers.pickPdfs()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});
