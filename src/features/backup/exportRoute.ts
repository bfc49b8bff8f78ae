import { router } from 'expo-router';

export type ExportDestination = 'share' | 'directory';

export type ExportParameters = { photos?: 'on' | 'off'; destination?: ExportDestination };

/** Opens the export screen, which starts at once. By default it includes photos and opens the share sheet. */
export function startExport(parameters: ExportParameters = {}): void {
  router.navigate({ pathname: '/backup/export', params: parameters });
}
