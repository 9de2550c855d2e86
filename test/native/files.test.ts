import './support/mock-libraries';
import {
  downloadFile,
  writeFile,
  type DownloadFileOptionsT,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { files } from '../../src/device/native/files';
import { fileContents } from './support/memory-file-system';
import { getLastArguments } from './support/mock-controls';

const PATH = 'payslips/1.pdf';
const ABSOLUTE_PATH = `/container/Documents/data/files/${PATH}`;
const STORED_FILE = {
  path: PATH,
  name: 'Payslip 2027-01.pdf',
  mime: 'application/pdf',
};

function storeFile(content: string) {
  fileContents.set('/tmp/picked file', content);
  return files.importFile('file:///tmp/picked%20file', PATH);
}

describe('stored files', () => {
  it('imports a percent-encoded URI into a new directory', async () => {
    await storeFile('content');

    expect(fileContents.get(ABSOLUTE_PATH)).toBe('content');
  });

  it('replaces an existing file', async () => {
    await storeFile('old');
    await storeFile('new');

    expect(fileContents.get(ABSOLUTE_PATH)).toBe('new');
  });

  it('deletes a directory with its files', async () => {
    await storeFile('content');
    await files.deletePath('payslips');

    expect(await files.hasFile(PATH)).toBe(false);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(
      files.deleteTemporaryFile('file:///tmp/missing'),
    ).resolves.toBeUndefined();
  });

  it('builds the file part that React Native uploads', () => {
    const form = new FormData();
    const append = jest.spyOn(form, 'append').mockImplementation();

    files.appendToForm(form, 'file', STORED_FILE);

    expect(append).toHaveBeenCalledWith('file', {
      uri: `file://${ABSOLUTE_PATH}`,
      name: STORED_FILE.name,
      type: STORED_FILE.mime,
    });
  });
});

describe('downloadFile', () => {
  const request = {
    url: 'https://muster.example.com/pdf',
    headers: {},
    path: PATH,
  };

  function mockDownload(
    run: (options: DownloadFileOptionsT) => Promise<number>,
  ) {
    jest.mocked(downloadFile).mockImplementationOnce(options => ({
      jobId: 1,
      promise: run(options).then(statusCode => ({
        jobId: 1,
        statusCode,
        bytesWritten: 0,
      })),
    }));
  }

  function mockResponse(
    statusCode: number,
    body: string,
    headers: Record<string, string> = { 'X-Server-Time': '1' },
  ) {
    mockDownload(async ({ toFile, begin }) => {
      begin?.({ jobId: 1, statusCode, contentLength: body.length, headers });
      await writeFile(toFile, body);
      return statusCode;
    });
  }

  it('stores a response with status 200, and nothing else', async () => {
    mockResponse(200, 'pdf');

    expect(await files.downloadFile(request)).toEqual({ status: 200 });
    expect([...fileContents]).toEqual([[ABSOLUTE_PATH, 'pdf']]);
  });

  it.each([401, 404])('keeps the existing file on status %i', async status => {
    await storeFile('pdf');
    mockResponse(status, 'error body');

    expect(await files.downloadFile(request)).toEqual({ status });
    expect(fileContents.get(ABSOLUTE_PATH)).toBe('pdf');
  });

  it("does not store a captive portal's page", async () => {
    mockResponse(200, '<html>', { 'Content-Type': 'text/html' });

    await expect(files.downloadFile(request)).rejects.toThrow('x-server-time');
    expect(fileContents.size).toBe(0);
  });

  it('leaves no partial file after a network failure', async () => {
    mockDownload(async ({ toFile }) => {
      await writeFile(toFile, 'partial');
      throw new Error('Connection reset');
    });

    await expect(files.downloadFile(request)).rejects.toThrow(
      'Connection reset',
    );
    expect(fileContents.size).toBe(0);
  });

  it('rejects when iOS pauses a download without settling it', async () => {
    mockDownload(
      ({ resumable }) => new Promise(() => resumable?.({ jobId: 1 })),
    );

    await expect(files.downloadFile(request)).rejects.toThrow('interrupted');
  });

  it('reports progress only when the content length is known', async () => {
    const onProgress = jest.fn();
    mockDownload(async ({ progress }) => {
      progress?.({ jobId: 1, bytesWritten: 10, contentLength: -1 });
      progress?.({ jobId: 1, bytesWritten: 10, contentLength: 40 });
      return 404;
    });

    await files.downloadFile({ ...request, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});

describe('exportFile', () => {
  const savedDocument = { uri: 'content://saved', name: null, error: null };

  beforeEach(() => storeFile('pdf'));

  it('exports a copy that has the display name', async () => {
    jest.mocked(saveDocuments).mockResolvedValueOnce([savedDocument]);

    expect(await files.exportFile(STORED_FILE)).toBe(true);
    expect(getLastArguments(saveDocuments)[0]).toMatchObject({
      sourceUris: [expect.stringMatching(/\/Payslip%202027-01\.pdf$/)],
      copy: true,
    });
  });

  it('resolves false when the dialog is cancelled', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await files.exportFile(STORED_FILE)).toBe(false);
  });

  it('rejects when the library resolves with an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValueOnce([{ ...savedDocument, error: 'No space' }]);

    await expect(files.exportFile(STORED_FILE)).rejects.toThrow('No space');
  });
});
