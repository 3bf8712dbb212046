import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import MarkdownDisplay, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { getServices } from '../../services';
import { fonts, radius, space, themedStyles } from '../../theme';
import { Text, textVariants } from '../Text';
import { reportingErrors } from '../toast';
import { CodeBlock } from './CodeBlock';

/** The typographer would turn the quotes and dashes of command lines into ones that don't run. */
const parser = MarkdownIt({ typographer: false });

interface MarkdownProps {
  children: string;
  /** Takes links that are not `https`. Those open in the system's browser. */
  onLocalLink?(target: string): void;
}

function renderCode(node: ASTNode & { sourceInfo?: string }): ReactNode {
  const [language = ''] = (node.sourceInfo ?? '').trim().split(/\s/);
  return <CodeBlock key={node.key} code={node.content.replace(/\n$/, '')} language={language} />;
}

const rules: RenderRules = {
  fence: renderCode,
  code_block: renderCode,
  softbreak: (node) => <Span key={node.key}> </Span>,
  image: (node) => (
    <Text key={node.key} tone="detail">
      [Image: {node.content || node.attributes.src}]
    </Text>
  ),
};

/** Formatted text. It shows HTML as text and loads no image, so it is safe for any source. */
export function Markdown({ children, onLocalLink }: MarkdownProps): ReactNode {
  const styles = useStyles();
  const followLink = (target: string): false => {
    reportingErrors(() =>
      /^https:\/\//i.test(target) ? getServices().device.openLink(target) : onLocalLink?.(target),
    );
    return false;
  };
  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={styles} onLinkPress={followLink}>
      {children}
    </MarkdownDisplay>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const heading = { ...textVariants.heading, marginTop: space.lg, marginBottom: space.xs };
  return {
    body: { ...textVariants.body, lineHeight: 24, color: colors.text },
    paragraph: { marginTop: 6, marginBottom: 6 },
    heading1: { ...heading, ...textVariants.title },
    heading2: { ...heading, ...textVariants.section },
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    em: { fontFamily: fonts.italic, fontStyle: 'normal' },
    link: { color: colors.accent },
    list_item: { marginVertical: 2 },
    code_inline: {
      ...textVariants.mono,
      fontSize: 14,
      lineHeight: 24,
      padding: 0,
      borderWidth: 0,
      backgroundColor: colors.code,
    },
    blockquote: {
      marginVertical: 6,
      marginLeft: 0,
      paddingHorizontal: space.md,
      borderLeftWidth: 3,
      borderColor: colors.accent,
      backgroundColor: colors.card,
    },
    hr: { marginVertical: space.gutter, backgroundColor: colors.divider },
    table: {
      marginVertical: space.sm,
      overflow: 'hidden',
      borderBottomWidth: 0,
      borderColor: colors.divider,
      borderRadius: radius.control,
    },
    thead: { fontFamily: fonts.semiBold, backgroundColor: colors.card },
    tr: { borderColor: colors.divider },
    th: { padding: space.sm },
    td: { padding: space.sm },
  };
});
