import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { column, Screen } from '../../components';
import { space } from '../../theme';
import { AboutSettings } from './components/AboutSettings';
import { AppearanceSettings } from './components/AppearanceSettings';
import { EditorSettings } from './components/EditorSettings';

/** `children` are the groups that other features add. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollView
        // On iOS, this also scrolls a focused key field above the keyboard.
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.groups]}
      >
        {children}
        <AppearanceSettings />
        <EditorSettings />
        <AboutSettings />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xl, paddingTop: space.xs, paddingBottom: space.xxl },
});
