import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { column, Group, Markdown, Row, Text } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { space } from '../../../theme';
import { linkTarget, partsOf, type Article } from '../article';
import { followLink, type Visit } from '../library-store';
import { ExampleBlock } from './ExampleBlock';

interface ArticlePageProps {
  article: Article;
  /** The one after it in the tree. */
  next?: Article;
  visit: Visit;
}

export function ArticlePage({ article, next, visit }: ArticlePageProps): ReactNode {
  const { wide } = useWindowLayout();
  const page = useRef<ScrollView>(null);
  const offset = useRef(0);
  const arrived = useRef(false);

  const scrollToStart = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (arrived.current) return;
    arrived.current = true;
    const y = visit.offset ?? (visit.part > 0 ? nativeEvent.layout.y : 0);
    page.current?.scrollTo({ y, animated: false });
  };
  const leaveFor = (id: string): void => followLink({ ...visit, offset: offset.current }, id);
  const openLink = (link: string): void => leaveFor(linkTarget(article, link));

  return (
    <ScrollView
      ref={page}
      role="article"
      aria-label={article.title}
      tabIndex={0}
      scrollEventThrottle={16}
      contentContainerStyle={[column, styles.page, wide && styles.roomy]}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
    >
      <Text role="heading" variant="title">
        {article.title}
      </Text>
      <Text tone="detail" style={styles.summary}>
        {article.summary}
      </Text>
      {partsOf(article).map((text, part) => (
        <View key={part} onLayout={part === visit.part ? scrollToStart : undefined}>
          <Markdown Fence={ExampleBlock} onLocalLink={openLink}>
            {text}
          </Markdown>
        </View>
      ))}
      {next?.section === article.section && (
        <View style={styles.next}>
          <Group title="Read next">
            <Row chevron label={next.title} onPress={() => leaveFor(next.id)} />
          </Group>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xl, paddingBottom: space.huge },
  roomy: { paddingTop: space.xxl, paddingHorizontal: space.xl },
  next: { marginTop: space.xxl },
  summary: { marginTop: space.sm, marginBottom: space.md, fontSize: 17, lineHeight: 24 },
});
