import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState, Header, Hideable, Loaded, Screen } from '../../components';
import { useBackButton, useWindowLayout } from '../../hooks';
import { useTab } from '../../navigation/navigate';
import { themedStyles } from '../../theme';
import { sectionOf, type Article } from './article';
import { ArticlePage } from './components/ArticlePage';
import { Sidebar } from './components/Sidebar';
import { FIRST_VISIT, stepBack, useLibrary } from './library-store';
import { articlesQuery } from './queries';

const SIDEBAR_WIDTH = 300;

function Columns({ articles }: { articles: Article[] }): ReactNode {
  const styles = useStyles();
  const { wide } = useWindowLayout();
  const visit = useLibrary((state) => state.visit ?? (wide ? FIRST_VISIT : null));
  const canGoBack = useLibrary((state) => (wide ? state.earlier.length > 0 : !!state.visit));
  const position = articles.findIndex(({ id }) => id === visit?.articleId);
  const article = articles[position];
  useBackButton(useTab() === 'Library' && canGoBack, stepBack);

  return (
    <View style={styles.columns}>
      <Hideable visible={wide || !visit} style={wide && styles.docked}>
        <Sidebar articles={articles} visit={visit} />
      </Hideable>
      {visit && (
        <View style={styles.reader}>
          <Header
            title={(article && sectionOf(article)?.title) ?? 'Library'}
            onBack={canGoBack ? stepBack : undefined}
          />
          {article ? (
            <ArticlePage
              key={visit.key}
              article={article}
              next={articles[position + 1]}
              visit={visit}
            />
          ) : (
            <ErrorState title="No such article" error="Choose a topic, or search the Library." />
          )}
        </View>
      )}
    </View>
  );
}

export function LibraryScreen(): ReactNode {
  const query = useQuery(articlesQuery);
  return (
    <Screen>
      <Loaded query={query} failure="The Library did not load">
        {(articles) => <Columns articles={articles} />}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  docked: {
    maxWidth: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  reader: { flex: 1 },
}));
