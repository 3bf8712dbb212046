import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { EmptyState, ErrorState, Skeleton, Text, Touchable } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import { sectionOf } from '../article';
import { showArticle } from '../library-store';
import type { Passage } from '../look-up';
import { searchQuery } from '../queries';

export function openResult({ article, part }: Passage): void {
  Keyboard.dismiss();
  showArticle(article.id, part);
}

function Result({ article, part, current }: Passage & { current: boolean }): ReactNode {
  const styles = useStyles();
  const section = sectionOf(article)?.title;
  return (
    <Touchable
      aria-label={`${article.title}, ${section}`}
      accessibilityHint={article.summary}
      style={[styles.result, current && styles.current]}
      onPress={() => openResult({ article, part })}
    >
      <Text variant="label" tone="accent">
        {section}
      </Text>
      <Text variant="control" numberOfLines={1}>
        {article.title}
      </Text>
      <Text variant="detail" tone="supporting" numberOfLines={2}>
        {article.summary}
      </Text>
    </Touchable>
  );
}

interface SearchResultsProps {
  query: string;
  currentId?: string;
}

export function SearchResults({ query, currentId }: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const { data: search, error, refetch } = useQuery(searchQuery);
  const list = useRef<ScrollView>(null);
  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  if (error) return <ErrorState title="Search did not load" error={error} onRetry={refetch} />;
  if (!search) return <Skeleton rowHeight={72} />;

  const results = search(query);
  if (results.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title="No articles found"
        message="Try another word, or the name of a function, tag or error."
      />
    );
  return (
    <ScrollView
      ref={list}
      role="navigation"
      aria-label="Search results"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.results}
    >
      {results.map(({ article, part }) => (
        <Result key={article.id} article={article} part={part} current={article.id === currentId} />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  results: { padding: space.sm },
  result: { gap: 2, padding: space.sm, paddingVertical: 10, borderRadius: radius.control },
  current: { backgroundColor: tints.accent },
}));
