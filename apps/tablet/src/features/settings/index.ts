export { LicencesScreen } from './LicencesScreen';
export {
  haptic,
  startSettings,
  updateSettings,
  useChosenTheme,
  useEditorPalette,
  useSettings,
} from './settings-store';
export { SettingsScreen } from './SettingsScreen';
