import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Code, ControlRow, Group, IconButton, Text, Toggle } from '../../../components';
import { space } from '../../../theme';
import { FONT_SIZE, updateSettings, useEditorPalette, useSettings } from '../settings-store';
import { EditorThemeChoice } from './EditorThemeChoice';

const SAMPLE = `def coil(turns: int = 3) -> str:
    # Each turn is wider than the last, and this comment runs on long enough to show what word wrap does.
    return " ".join("@" * turn for turn in range(1, turns + 1))`;

export function EditorSettings(): ReactNode {
  const { fontSize, wordWrap } = useSettings();
  const palette = useEditorPalette();
  const sample = (
    <View style={styles.sample}>
      <Code
        code={SAMPLE}
        language="python"
        colors={palette}
        // The editor ignores the system's text size, so its sample does too.
        allowFontScaling={false}
        style={{ color: palette.text, fontSize, lineHeight: fontSize * 1.6 }}
      />
    </View>
  );
  return (
    <Group title="Editor">
      <View role="group" aria-label="Sample" style={{ backgroundColor: palette.background }}>
        {wordWrap ? (
          sample
        ) : (
          <ScrollView horizontal tabIndex={0}>
            {sample}
          </ScrollView>
        )}
      </View>
      <ControlRow label="Font size">
        <IconButton
          label="Smaller font"
          icon={Minus}
          disabled={fontSize <= FONT_SIZE.min}
          onPress={() => updateSettings({ fontSize: fontSize - 1 })}
        />
        <Text variant="mono" accessibilityLiveRegion="polite">
          {fontSize} pt
        </Text>
        <IconButton
          label="Larger font"
          icon={Plus}
          disabled={fontSize >= FONT_SIZE.max}
          onPress={() => updateSettings({ fontSize: fontSize + 1 })}
        />
      </ControlRow>
      <Toggle
        label="Word wrap"
        value={wordWrap}
        onChange={(next) => updateSettings({ wordWrap: next })}
      />
      <EditorThemeChoice />
    </Group>
  );
}

const styles = StyleSheet.create({ sample: { padding: space.gutter } });
