// The routes import the screens directly, so that Home does not load the backup reader and writer.
export { BackupSettingsSection } from './BackupSettingsSection';
export { ExportPrompt } from './ExportPrompt';
