import type { FileSystem } from '../platform/fileSystem';

function getReportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/vet-report`;
}

/** A shared report stays until the next report or launch, because the receiving app may read it late. */
export function deleteReportFile(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getReportDirectory(fileSystem));
}

/** Moves the PDF at `temporaryPath` into the report directory, in place of the previous report, and returns its path. */
export async function replaceReportFile(
  fileSystem: FileSystem,
  temporaryPath: string,
  fileName: string,
): Promise<string> {
  const directory = getReportDirectory(fileSystem);
  await deleteReportFile(fileSystem);
  await fileSystem.createDirectory(directory);
  await fileSystem.moveFile(temporaryPath, `${directory}/${fileName}`);
  return `${directory}/${fileName}`;
}
