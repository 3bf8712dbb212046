import type { ComponentType, ReactNode } from 'react';
import { Text as Span, View, type ViewStyle } from 'react-native';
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

export interface FenceProps {
  code: string;
  language: string;
  /** What follows the language on the fence's first line. */
  title: string;
}

interface MarkdownProps {
  children: string;
  /** Handles links that are not `https`. Without it, those render as plain text. */
  onLocalLink?(target: string): void;
  /** Draws fenced code in place of `CodeBlock`. */
  Fence?: ComponentType<FenceProps>;
}

function fenceOf({ content, sourceInfo }: ASTNode & { sourceInfo?: string }): FenceProps {
  const [language = '', ...rest] = (sourceInfo ?? '').trim().split(/\s/);
  return { code: content.replace(/\n$/, ''), language, title: rest.join(' ') };
}

function openInBrowser(url: string): Promise<void> {
  return getServices().device.openLink(url);
}

function renderHeading(
  node: ASTNode,
  children: ReactNode[],
  _parents: ASTNode[],
  styles: Record<string, ViewStyle>,
): ReactNode {
  return (
    <View
      key={node.key}
      accessible
      role="heading"
      aria-level={Number(node.type.at(-1))}
      style={styles[`_VIEW_SAFE_${node.type}`]}
    >
      {children}
    </View>
  );
}

const COMMON_RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  softbreak: (node) => <Span key={node.key}> </Span>,
  image: (node) => (
    <Text key={node.key} tone="detail">
      [Image: {node.content || node.attributes.src}]
    </Text>
  ),
};

/** Formatted text. It shows HTML as text and loads no image, so it is safe for any source. */
export function Markdown({ children, onLocalLink, Fence = CodeBlock }: MarkdownProps): ReactNode {
  const styles = useStyles();
  const renderLink = (node: ASTNode, label: ReactNode[]): ReactNode => {
    const href = String(node.attributes.href);
    const openLink = /^https:\/\//i.test(href) ? openInBrowser : onLocalLink;
    if (!openLink) return <Span key={node.key}>{label}</Span>;
    return (
      <Span
        key={node.key}
        role="link"
        style={styles.link}
        onPress={() => reportingErrors(() => openLink(href))}
      >
        {label}
      </Span>
    );
  };
  const renderCode = (node: ASTNode): ReactNode => <Fence key={node.key} {...fenceOf(node)} />;
  const rules: RenderRules = {
    ...COMMON_RULES,
    fence: renderCode,
    code_block: renderCode,
    link: renderLink,
    // A link that contains an image or a line break. The default rule opens any URL scheme.
    blocklink: renderLink,
  };
  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={styles}>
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
