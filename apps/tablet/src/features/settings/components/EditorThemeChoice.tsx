import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Code, Text, Touchable } from '../../../components';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import { EDITOR_THEME_NAMES, EDITOR_THEMES, editorPalette } from '../editor-themes';
import { updateSettings, useSettings } from '../settings-store';

const SWATCH = 'if n > 2:\n  print("hi")';

export function EditorThemeChoice(): ReactNode {
  const styles = useStyles();
  const { mode } = useTheme();
  const current = useSettings((settings) => settings.editorTheme);
  return (
    <View role="radiogroup" aria-label="Editor theme" style={styles.grid}>
      {EDITOR_THEMES.map((editorTheme) => {
        const palette = editorPalette(editorTheme, mode);
        const chosen = editorTheme === current;
        return (
          <Touchable
            key={editorTheme}
            role="radio"
            aria-label={EDITOR_THEME_NAMES[editorTheme]}
            aria-checked={chosen}
            feedback="shrink"
            style={styles.choice}
            onPress={() => updateSettings({ editorTheme })}
          >
            <View
              style={[
                styles.swatch,
                chosen && styles.chosen,
                { backgroundColor: palette.background },
              ]}
            >
              <Code
                code={SWATCH}
                language="python"
                colors={palette}
                selectable={false}
                maxFontSizeMultiplier={1}
                style={{ color: palette.text }}
              />
            </View>
            <Text variant="detail" tone={chosen ? 'accent' : 'supporting'}>
              {EDITOR_THEME_NAMES[editorTheme]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.gutter },
  choice: { flexGrow: 1, flexBasis: '30%', minWidth: 140, gap: 6 },
  swatch: {
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.pressed,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.accent },
}));
