import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDocuments } from './documents';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'sessions.csv', mimeType: 'text/csv', text: 'Étude,練習' };

let documents;

function writeCacheFile(relativePath, text) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function stubPickedFile(text) {
  const copy = writeCacheFile('DocumentPicker/copy.csv', text);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'history.csv', uri: copy.uri }] });
  return copy;
}

function stubPrintedFile(text) {
  const file = writeCacheFile('Print/output.pdf', text);
  printToFileAsync.mockResolvedValue({ uri: file.uri });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  documents = createDocuments();
});

describe('pickFile', () => {
  test('returns null if the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickFile()).toBeNull();
  });

  test('returns the original name, the size and the bytes', async () => {
    stubPickedFile('abc');

    const pickedFile = await documents.pickFile();

    expect(pickedFile).toMatchObject({ name: 'history.csv', byteCount: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([97, 98, 99]);
  });

  test('deletes the cached copy once it is read', async () => {
    const copy = stubPickedFile('abc');

    await (await documents.pickFile()).readBytes();

    expect(copy.exists).toBe(false);
  });

  test('an unread copy is deleted at the next launch', async () => {
    const copy = stubPickedFile('abc');
    await documents.pickFile();

    createDocuments();

    expect(copy.exists).toBe(false);
  });
});

describe('exportFile', () => {
  test('shares a file with the given name, type and text', async () => {
    await documents.exportFile(CSV_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/sessions\.csv$/), {
      mimeType: 'text/csv',
    });
    expect(await getSharedFile().text()).toBe(CSV_FILE.text);
  });

  test('replaces an earlier export of the same name', async () => {
    await documents.exportFile(CSV_FILE);

    await documents.exportFile({ ...CSV_FILE, text: 'new' });

    expect(await getSharedFile().text()).toBe('new');
  });

  test('rejects if sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));

    await expect(documents.exportFile(CSV_FILE)).rejects.toThrow('No activity');
  });

  test('the file is deleted at the next launch', async () => {
    await documents.exportFile(CSV_FILE);

    createDocuments();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe('exportPage', () => {
  test('prints the HTML on A4', async () => {
    stubPrintedFile('%PDF');

    await documents.exportPage('<p>Report</p>', 'report');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
    );
  });

  test('shares the PDF under the given name', async () => {
    stubPrintedFile('%PDF');

    await documents.exportPage('<p>Report</p>', 'report');

    expect(getSharedFile().name).toBe('report.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });

  test("leaves no copy in expo-print's directory", async () => {
    const printedFile = stubPrintedFile('%PDF');

    await documents.exportPage('<p>Report</p>', 'report');

    expect(printedFile.exists).toBe(false);
  });
});

test('exportText opens the share sheet with the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await documents.exportText('45 min');

  expect(Share.share).toHaveBeenCalledWith({ message: '45 min' });
});
