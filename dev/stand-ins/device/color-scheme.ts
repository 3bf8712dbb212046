import { Appearance } from 'react-native';

/** react-native-web does not define `setColorScheme`, and a browser has no native UI to theme. */
export function installColorSchemeSetter(): void {
  Appearance.setColorScheme = () => undefined;
}
