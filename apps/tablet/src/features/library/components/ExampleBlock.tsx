import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CodeBlock, Text } from '../../../components';
import type { FenceProps } from '../../../components/markdown/Markdown';
import { radius, space, themedStyles } from '../../../theme';

/** Fences that show what goes into a run or comes out of it, and are not code to copy. */
const CONSOLE_LABELS: Record<string, string | undefined> = {
  arguments: 'Arguments',
  input: 'You type',
  output: 'Output',
  error: 'Error',
};

/** An article's fenced block: code on a card, or console text in an outline. */
export function ExampleBlock({ code, language, title }: FenceProps): ReactNode {
  const styles = useStyles();
  const label = CONSOLE_LABELS[language];
  if (!label)
    return (
      <CodeBlock code={code} language={language === 'pycon' ? 'python' : language} title={title} />
    );

  const failed = language === 'error';
  return (
    <View style={styles.console}>
      <Text variant="label" tone={failed ? 'error' : 'detail'}>
        {label}
      </Text>
      <Text variant="mono" tone={failed ? 'error' : 'supporting'} selectable>
        {code}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  console: {
    gap: space.xs,
    marginBottom: 6,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: radius.control,
  },
}));
