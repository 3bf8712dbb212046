import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getServices } from '../../services';
import { radius, space, themedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Code } from './Code';

const TICK_MS = 2000;

interface CodeBlockProps {
  code: string;
  language: string;
  /** Shown in place of the language, such as a file's name. */
  title?: string;
  /** Buttons below the code. */
  actions?: ReactNode;
  /** Drawn in place of the highlighted code, for a caller that draws it in parts. */
  children?: ReactNode;
}

/** Code on a card, with its language and a Copy button. */
export function CodeBlock({ code, language, title, actions, children }: CodeBlockProps): ReactNode {
  const styles = useStyles();
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  const copy = async (): Promise<void> => {
    await getServices().device.copyText(code);
    setCopied(true);
  };

  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Text
          variant={title ? 'mono' : 'label'}
          tone="detail"
          numberOfLines={1}
          style={styles.language}
        >
          {title || language || 'text'}
        </Text>
        <IconButton
          label="Copy"
          icon={copied ? Check : Copy}
          iconSize={16}
          tone={copied ? 'success' : 'detail'}
          onPress={copy}
        />
      </View>
      <ScrollView horizontal tabIndex={0}>
        <View style={styles.code}>{children ?? <Code code={code} language={language} />}</View>
      </ScrollView>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: {
    marginVertical: 6,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.code,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  language: { flex: 1 },
  code: { padding: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
