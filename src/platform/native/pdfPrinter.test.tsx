import { File, Paths } from 'expo-file-system';

import { describePdfPrinterContract } from '../../../test/contracts/sharing';
import { nativeModules } from '../../../test/nativeModules';
import { createFileSystem } from './fileSystem';
import { pdfPrinter } from './pdfPrinter';

const { ExpoPrint } = nativeModules;

describePdfPrinterContract(async () => {
  const pdf = new File(Paths.cache, 'report.pdf');
  await pdf.write('%PDF');
  ExpoPrint.printToFileAsync.mockResolvedValue({ uri: pdf.uri, numberOfPages: 1 });
  return { service: pdfPrinter, files: createFileSystem() };
});

it('prints on A4 paper', async () => {
  ExpoPrint.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/report.pdf' });
  await pdfPrinter.printToFile('<p>Mochi</p>');
  expect(ExpoPrint.printToFileAsync.mock.calls).toMatchObject([
    [{ html: '<p>Mochi</p>', width: 595, height: 842 }],
  ]);
});

it('prints text at its own size, whatever the system’s font size', async () => {
  ExpoPrint.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/report.pdf' });
  await pdfPrinter.printToFile('<p>Mochi</p>');
  expect(ExpoPrint.printToFileAsync.mock.calls).toMatchObject([[{ textZoom: 100 }]]);
});
