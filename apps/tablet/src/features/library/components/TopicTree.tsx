import type { LucideIcon } from 'lucide-react-native';
import Braces from 'lucide-react-native/icons/braces';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import Tablet from 'lucide-react-native/icons/tablet';
import Terminal from 'lucide-react-native/icons/terminal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Text, Touchable } from '../../../components';
import { fonts, radius, size, space, themedStyles, useTheme } from '../../../theme';
import { SECTIONS, type Article, type Section } from '../article';
import { chooseFromTree, toggleSection, useLibrary, type Visit } from '../library-store';

const ICONS: Record<Section['id'], LucideIcon> = {
  coilpad: Tablet,
  python: Terminal,
  modules: Package,
  errors: TriangleAlert,
  html: CodeXml,
  css: Palette,
  javascript: Braces,
};

const ICON_SIZE = 18;

/** Points left in view above a row that the tree scrolls to. */
const LEAD = 5 * size.target;

interface SectionRowProps {
  section: Section;
  count: number;
  open: boolean;
}

function SectionRow({ section, count, open }: SectionRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = ICONS[section.id];
  const Chevron = open ? ChevronDown : ChevronRight;
  return (
    <Touchable
      aria-label={section.title}
      aria-expanded={open}
      style={styles.row}
      onPress={() => toggleSection(section.id)}
    >
      <Icon color={colors.accent} size={ICON_SIZE} />
      <Text variant="control" numberOfLines={1} style={styles.section}>
        {section.title}
      </Text>
      <Text variant="detail" tone="detail">
        {count}
      </Text>
      <Chevron color={colors.detail} size={16} />
    </Touchable>
  );
}

function ArticleRow({ article, current }: { article: Article; current: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={article.title}
      accessibilityState={{ selected: current }}
      style={[styles.row, styles.indented, current && styles.current]}
      onPress={() => chooseFromTree(article.id)}
    >
      <Text
        variant="control"
        tone={current ? 'text' : 'supporting'}
        numberOfLines={2}
        style={[styles.title, !current && styles.plain]}
      >
        {article.title}
      </Text>
    </Touchable>
  );
}

interface TopicTreeProps {
  articles: Article[];
  visit: Visit | null;
}

export function TopicTree({ articles, visit }: TopicTreeProps): ReactNode {
  const styles = useStyles();
  const openSections = useLibrary((state) => state.openSections);
  const revealed = useLibrary((state) => state.revealed);
  const list = useRef<ScrollView>(null);
  const scrollHere = ({ nativeEvent }: LayoutChangeEvent): void =>
    list.current?.scrollTo({ y: Math.max(nativeEvent.layout.y - LEAD, 0), animated: false });

  const renderArticle = (article: Article): ReactNode => {
    const current = article.id === visit?.articleId;
    return (
      <Fragment key={article.id}>
        {current && visit.key === revealed && <View key={revealed} onLayout={scrollHere} />}
        <ArticleRow article={article} current={current} />
      </Fragment>
    );
  };

  return (
    <ScrollView
      ref={list}
      role="navigation"
      aria-label="Topics"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tree}
    >
      {SECTIONS.map((section) => {
        const own = articles.filter((article) => article.section === section.id);
        const open = openSections.includes(section.id);
        return (
          <Fragment key={section.id}>
            <SectionRow section={section} count={own.length} open={open} />
            {open && own.map(renderArticle)}
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  tree: { padding: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  indented: { paddingLeft: ICON_SIZE + 2 * space.sm },
  current: { backgroundColor: tints.accent },
  section: { flex: 1, fontFamily: fonts.semiBold },
  title: { flex: 1 },
  plain: { fontFamily: fonts.regular },
}));
