export { AboutScreen } from './AboutScreen';
export { LicensesScreen } from './LicensesScreen';
export { SettingsScreen } from './SettingsScreen';
