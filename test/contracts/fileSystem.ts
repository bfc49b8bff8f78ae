import type { FileSystem } from '../../src/platform/fileSystem';

const HELLO_BASE64 = 'aGVsbG8=';

export function describeFileSystemContract(createFileSystem: () => FileSystem | Promise<FileSystem>) {
  describe('FileSystem contract', () => {
    let files: FileSystem;
    let directory: string;
    let path: string;

    beforeEach(async () => {
      files = await createFileSystem();
      directory = `${files.dataDirectory}/photos`;
      path = `${directory}/hello.txt`;
      await files.createDirectory(directory);
      await files.writeBase64(path, HELLO_BASE64);
    });

    it('reads back what it wrote', async () => {
      expect(await files.readBase64(path)).toBe(HELLO_BASE64);
    });

    it('reports a size in bytes', async () => {
      expect(await files.getSize(path)).toBe(5);
    });

    it('tells an empty file from a missing one', async () => {
      await files.writeBase64(path, '');
      expect([await files.getSize(path), await files.getSize(`${directory}/missing`)]).toEqual([0, null]);
    });

    it('reports the free space', async () => {
      expect(await files.getFreeSpace()).toBeGreaterThan(0);
    });

    it('gives each file its own stable display URI', async () => {
      await files.copyFile(path, `${path}.copy`);
      const uris = [path, path, `${path}.copy`].map((filePath) => files.getDisplayUri(filePath));
      expect(new Set(uris).size).toBe(2);
    });

    it('computes a lower-case MD5 digest', async () => {
      expect(await files.getMd5(path)).toBe('5d41402abc4b2a76b9719d911017c592');
    });

    it('keeps the contents of a directory that is created again', async () => {
      await files.createDirectory(directory);
      expect(await files.listDirectory(directory)).toEqual(['hello.txt']);
    });

    it('lists the direct children of a directory', async () => {
      await files.createDirectory(`${directory}/outer/inner`);
      expect((await files.listDirectory(directory)).sort()).toEqual(['hello.txt', 'outer']);
    });

    it('lists a missing directory as empty', async () => {
      expect(await files.listDirectory(`${directory}/missing`)).toEqual([]);
    });

    it.each(['豆豆 2026.png', 'Max #1?.png', '100%.png', 'a%20b.png'])(
      'keeps the file name %s',
      async (name) => {
        await files.moveFile(path, `${directory}/${name}`);
        expect(await files.listDirectory(directory)).toEqual([name]);
      },
    );

    it('removes a directory with its contents', async () => {
      await files.remove(directory);
      expect(await files.getSize(path)).toBeNull();
    });

    it('removes only the named file', async () => {
      await files.copyFile(path, `${path}.copy`);
      await files.remove(path);
      expect(await files.listDirectory(directory)).toEqual(['hello.txt.copy']);
    });

    it('accepts the removal of a missing path', async () => {
      await expect(files.remove(`${directory}/missing`)).resolves.toBeUndefined();
    });

    it.each(['moveFile', 'copyFile'] as const)('replaces the destination in %s', async (method) => {
      await files.writeBase64(`${directory}/old`, 'AAAAAAAAAAAA');
      await files[method](path, `${directory}/old`);
      expect(await files.readBase64(`${directory}/old`)).toBe(HELLO_BASE64);
    });

    it.each(['moveFile', 'copyFile'] as const)(
      'keeps the destination when %s has no source',
      async (method) => {
        await expect(files[method](`${directory}/missing`, path)).rejects.toThrow();
        expect(await files.readBase64(path)).toBe(HELLO_BASE64);
      },
    );

    it.each(['readBase64', 'getMd5', 'openReader'] as const)(
      'rejects %s of a missing file',
      async (method) => {
        await expect(files[method](`${directory}/missing`)).rejects.toThrow();
      },
    );

    it('rejects a write into a missing directory', async () => {
      await expect(files.writeBase64(`${directory}/missing/file`, HELLO_BASE64)).rejects.toThrow();
    });

    it('reads in chunks and ends with an empty one', async () => {
      const reader = await files.openReader(path);
      const readText = async () => Buffer.from(await reader.read(3)).toString();
      const chunks = [await readText(), await readText(), await readText()];
      await reader.close();
      expect(chunks).toEqual(['hel', 'lo', '']);
    });

    it.each(['hello.txt', 'new.txt'])('writes exactly the given chunks to %s', async (name) => {
      const writer = await files.openWriter(`${directory}/${name}`);
      await writer.write(Uint8Array.of(1, 2));
      await writer.write(Uint8Array.of(9, 3, 9).subarray(1, 2));
      await writer.close();
      expect(await files.readBase64(`${directory}/${name}`)).toBe('AQID');
    });
  });
}
