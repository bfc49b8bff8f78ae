import type { FileSystem } from '../../src/platform/fileSystem';
import type { DocumentService, PdfPrinter, SharingService } from '../../src/platform/sharing';

interface Subject<Service> {
  service: Service;
  files: FileSystem;
}

interface ExportSubject<Service> extends Subject<Service> {
  /** The names of the files that have left the app, by sharing or saving. */
  listExportedNames(): string[];
}

const IMAGE_NAMES = ['豆豆 #1.png', 'page-2.png'];

async function writeImages(files: FileSystem) {
  const paths = IMAGE_NAMES.map((name) => `${files.cacheDirectory}/${name}`);
  for (const path of paths) await files.writeBase64(path, 'AQID');
  return paths;
}

export function describeSharingContract(
  createSubject: (scenario: { isRefused?: boolean }) => Promise<ExportSubject<SharingService>>,
) {
  describe('SharingService contract', () => {
    it.each([1, 2])('shares %i files under their names', async (fileCount) => {
      const { service, files, listExportedNames } = await createSubject({});
      const paths = (await writeImages(files)).slice(0, fileCount);
      expect(await service.shareFiles(paths, 'image/png')).toBe('shared');
      expect(listExportedNames()).toEqual(IMAGE_NAMES.slice(0, fileCount));
    });

    it('saves images to the library in order', async () => {
      const { service, files, listExportedNames } = await createSubject({});
      expect(await service.saveImagesToLibrary(await writeImages(files))).toBe('saved');
      expect(listExportedNames()).toEqual(IMAGE_NAMES);
    });

    it('saves nothing when the permission is refused', async () => {
      const { service, files, listExportedNames } = await createSubject({ isRefused: true });
      expect(await service.saveImagesToLibrary(await writeImages(files))).toBe('denied');
      expect(listExportedNames()).toEqual([]);
    });
  });
}

/** `chosenText` is the content of the file that the owner chooses, or null to cancel. */
export function describeDocumentContract(
  createSubject: (chosenText: string | null) => Promise<Subject<DocumentService>>,
) {
  describe('DocumentService contract', () => {
    it('returns a path that the file system can stream', async () => {
      const { service, files } = await createSubject('{"version":1}');
      const reader = await files.openReader((await service.pickFile()) ?? '');
      expect(Buffer.from(await reader.read(100)).toString()).toBe('{"version":1}');
    });

    it('returns null on cancellation', async () => {
      const { service } = await createSubject(null);
      expect(await service.pickFile()).toBeNull();
    });
  });
}

/** For the implementations whose `saveToDirectory` is not null. */
export function describeSaveToDirectoryContract(
  createSubject: () => Promise<ExportSubject<DocumentService>>,
) {
  describe('DocumentService saveToDirectory contract', () => {
    it('saves the file under its name', async () => {
      const { service, files, listExportedNames } = await createSubject();
      const [path] = await writeImages(files);
      expect(await service.saveToDirectory(path, 'image/png')).toBe('saved');
      expect(listExportedNames()).toEqual([IMAGE_NAMES[0]]);
    });

    it('keeps the source file', async () => {
      const { service, files } = await createSubject();
      const [path] = await writeImages(files);
      await service.saveToDirectory(path, 'image/png');
      expect(await files.readBase64(path)).toBe('AQID');
    });
  });
}

export function describePdfPrinterContract(createSubject: () => Promise<Subject<PdfPrinter>>) {
  describe('PdfPrinter contract', () => {
    it('returns a file in the cache directory', async () => {
      const { service, files } = await createSubject();
      const path = await service.printToFile('<p>Mochi</p>');
      expect(path).toMatch(new RegExp(`^${files.cacheDirectory}/.+\\.pdf$`));
      expect(await files.getSize(path)).toBeGreaterThan(0);
    });
  });
}
