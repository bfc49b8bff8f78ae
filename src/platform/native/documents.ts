import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { PICKED_FILE_NAME } from '../fileSystem';
import type { DocumentService } from '../sharing';
import { hasErrorCode } from './errorCode';
import { toPath, toUri } from './fileUri';

const COPY_CHUNK_BYTES = 1 << 20;
/** Android's own storage providers serve seekable files. A cloud provider may serve a pipe, which a handle cannot read. */
const SEEKABLE_URI = /^content:\/\/com\.android\.(externalstorage|providers)\./;

async function pickFile(): Promise<string | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return null;
  if (SEEKABLE_URI.test(file.uri)) return file.uri;
  const copy = new File(Paths.cache, PICKED_FILE_NAME);
  // The iOS picker returns its own copy in the temporary directory, where the app's clean-up would miss it.
  if (Platform.OS === 'ios') await file.move(copy, { overwrite: true });
  else await file.copy(copy, { overwrite: true });
  return toPath(copy.uri);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

async function copyContents(source: File, destination: File): Promise<void> {
  const writer = destination.open(FileMode.WriteOnly);
  const reader = source.open(FileMode.ReadOnly);
  try {
    let chunk = await reader.readBytes(COPY_CHUNK_BYTES);
    while (chunk.length > 0) {
      await writer.writeBytes(chunk);
      chunk = await reader.readBytes(COPY_CHUNK_BYTES);
    }
  } finally {
    reader.close();
    writer.close();
  }
}

async function saveToDirectory(path: string, mimeType: string): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  const source = new File(toUri(path));
  // `createFile` numbers a name that is taken. `File.copy` would refuse it, or first delete the earlier file.
  const destination = directory.createFile(source.name, mimeType);
  try {
    await copyContents(source, destination);
  } catch (error) {
    destination.delete();
    throw error;
  }
  return 'saved';
}

export const documentService: DocumentService = {
  pickFile,
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
};
