import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Toggle } from '../../../components';
import { space } from '../../../theme';
import { baseName } from '../../files';
import { updatePreferences, useProviderStore } from '../providers/provider-store';

export function IncludeFileToggle({ path }: { path: string | null }): ReactNode {
  const includeFile = useProviderStore((state) => state.preferences.includeFile);
  return (
    <Toggle
      label="Include current file"
      detail={path ? baseName(path) : 'No file is open'}
      disabled={!path}
      value={includeFile && !!path}
      style={styles.toggle}
      onChange={(value) => updatePreferences({ includeFile: value })}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginHorizontal: -space.md, paddingHorizontal: space.md, paddingVertical: 2 },
});
