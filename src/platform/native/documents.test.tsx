// The fake must be installed before expo-file-system is evaluated.
import { filePickers } from '../../../test/nativeModules';

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { describeDocumentContract, describeSaveToDirectoryContract } from '../../../test/contracts/sharing';
import { documentService } from './documents';
import { createFileSystem } from './fileSystem';

const { pickFileAsync, pickDirectoryAsync } = filePickers;
const files = createFileSystem();
const LOCAL_URI = Platform.select({
  ios: 'file:///tmp/Inbox/my%20backup.json',
  android: 'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fbackup.json',
});

async function chooseFile(uri, text) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  pickFileAsync.mockResolvedValueOnce({ uri });
}

describeDocumentContract(async (chosenText) => {
  if (chosenText === null) pickFileAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  else await chooseFile(LOCAL_URI, chosenText);
  return { service: documentService, files };
});

it('offers saving to a directory on Android only', () => {
  expect(documentService.saveToDirectory !== null).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'ios') {
  it('moves the picker’s copy to the file that the next launch deletes', async () => {
    await chooseFile(LOCAL_URI, 'hello');
    const path = await documentService.pickFile();
    expect([path, new File(LOCAL_URI).exists]).toEqual([`${files.cacheDirectory}/picked-document`, false]);
  });
}

if (Platform.OS === 'android') {
  it('copies a cloud provider’s file into the cache directory', async () => {
    await chooseFile('content://com.example.cloud/document/1', 'hello');
    const path = await documentService.pickFile();
    expect([path, await files.readBase64(path)]).toEqual([
      `${files.cacheDirectory}/picked-document`,
      'aGVsbG8=',
    ]);
  });

  it.each([LOCAL_URI, 'content://com.example.cloud/document/1'])('keeps the owner’s file %s', async (uri) => {
    await chooseFile(uri, 'hello');
    await documentService.pickFile();
    expect(new File(uri).textSync()).toBe('hello');
  });

  describe('saveToDirectory', () => {
    const source = new File(Paths.cache, '豆豆 backup.json');
    const directory = new Directory('content://com.android.externalstorage.documents/tree/Backups');
    const saveBackup = () =>
      documentService.saveToDirectory(`${files.cacheDirectory}/豆豆 backup.json`, 'application/json');
    const text = 'abc'.repeat(1_000_000);

    beforeEach(async () => {
      await source.write(text);
      directory.create({ intermediates: true, overwrite: true });
      pickDirectoryAsync.mockResolvedValue({ uri: directory.uri });
      // The library's mock keys files by URI and does not escape the name, as a document provider does.
      jest.spyOn(Directory.prototype, 'createFile').mockImplementation((name) => {
        const file = new File(directory, name);
        file.create();
        return file;
      });
    });

    describeSaveToDirectoryContract(async () => ({
      service: documentService,
      files,
      listExportedNames: () => directory.list().map(({ name }) => name),
    }));

    it('copies a file of several chunks under its name', async () => {
      expect(await saveBackup()).toBe('saved');
      expect(new File(directory, '豆豆 backup.json').textSync() === text).toBe(true);
    });

    it('reports a cancelled picker', async () => {
      pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
      expect(await saveBackup()).toBe('cancelled');
    });

    it('leaves no partial file after a failure', async () => {
      source.delete();
      await expect(saveBackup()).rejects.toThrow();
      expect(directory.list()).toEqual([]);
    });
  });
}
