import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { codeInputProps, Hideable, IconButton, Text, TextField } from '../../../components';
import { queryClient } from '../../../services';
import { size, space } from '../../../theme';
import type { Article } from '../article';
import { setQuery, useLibrary, type Visit } from '../library-store';
import { searchQuery } from '../queries';
import { openResult, SearchResults } from './SearchResults';
import { TopicTree } from './TopicTree';

interface SidebarProps {
  articles: Article[];
  visit: Visit | null;
}

/** The search field, above its results or the topic tree. */
export function Sidebar({ articles, visit }: SidebarProps): ReactNode {
  const query = useLibrary((state) => state.query);
  const searching = query.trim() !== '';

  const openBest = (): void => {
    const [best] = queryClient.getQueryData(searchQuery.queryKey)?.(query) ?? [];
    if (best) openResult(best);
  };

  return (
    <>
      <View style={styles.top}>
        <Text role="heading" variant="title" style={styles.title}>
          Library
        </Text>
        <View>
          <TextField
            {...codeInputProps}
            hideLabel
            label="Search the Library"
            placeholder="Search the Library"
            returnKeyType="search"
            value={query}
            style={styles.field}
            onChangeText={setQuery}
            onFocus={() => void queryClient.prefetchQuery(searchQuery)}
            onSubmitEditing={openBest}
          />
          {query !== '' && (
            <IconButton
              label="Clear search"
              icon={X}
              iconSize={16}
              style={styles.clear}
              onPress={() => setQuery('')}
            />
          )}
        </View>
      </View>
      <View style={styles.lists}>
        <Hideable visible={!searching}>
          <TopicTree articles={articles} visit={visit} />
        </Hideable>
        {searching && <SearchResults query={query} currentId={visit?.articleId} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, padding: space.gutter, paddingTop: space.xl, paddingBottom: space.sm },
  title: { marginVertical: 5 },
  field: { paddingRight: size.target },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  lists: { flex: 1 },
});
