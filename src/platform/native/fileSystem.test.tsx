import '../../../test/nativeModules';

import { createHash } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { describeFileSystemContract } from '../../../test/contracts/fileSystem';
import { createFileSystem } from './fileSystem';

// The library's own mock of its native module returns an arbitrary digest.
jest.spyOn(File.prototype, 'digest').mockImplementation(async function (algorithm) {
  return createHash(algorithm).update(this.bytesSync()).digest('hex');
});

describeFileSystemContract(async () => {
  new Directory(Paths.document, 'data').create({ overwrite: true });
  return createFileSystem();
});

it('escapes names in a display URI', () => {
  expect(createFileSystem().getDisplayUri('/cache/Max #1.png')).toBe('file:///cache/Max%20%231.png');
});
