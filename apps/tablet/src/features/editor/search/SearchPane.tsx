import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditorSearchQuery } from '@coilpad/contracts';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Notice,
  ProgressBar,
  Screen,
  Text,
  toast,
} from '../../../components';
import { countOf } from '../../../services';
import { space } from '../../../theme';
import type { EditorPaneProps } from '../editor-tool';
import { replaceInProject, type ReplaceOutcome } from './replace-in-project';
import { MAX_MATCHES } from './search-project';
import { SearchForm } from './SearchForm';
import { SearchResults } from './SearchResults';
import { useProjectSearch } from './use-project-search';

const BLANK: EditorSearchQuery = { text: '', matchCase: false, wholeWord: false, regex: false };

function tally(matchCount: number, fileCount: number): string {
  return `${countOf(matchCount, 'match', 'matches')} in ${countOf(fileCount, 'file')}`;
}

function nameFiles([first, ...others]: string[]): string {
  return others.length > 0 ? `${first} and ${countOf(others.length, 'other file')}` : `${first}`;
}

function announce({ matchCount, fileCount, failures }: ReplaceOutcome): void {
  const done = `Replaced ${tally(matchCount, fileCount)}.`;
  const [failure] = failures;
  if (!failure) return toast(`${done} File history has the earlier text.`);
  const left = nameFiles(failures.map(({ path }) => path));
  toast(`${done} Not changed: ${left}. ${failure.cause}`, 'warning');
}

export function SearchPane({ projectId, onClose }: EditorPaneProps): ReactNode {
  const [query, setQuery] = useState(BLANK);
  const [excluded, setExcluded] = useState<string[]>([]);
  const [replacing, setReplacing] = useState(false);
  const { files, matchCount, progress, unsearched, searching, error } = useProjectSearch(
    projectId,
    query,
  );
  const previewing = query.replacement !== undefined;
  const chosen = files.filter(({ path }) => !excluded.includes(path));
  const chosenCount = chosen.reduce((sum, { matches }) => sum + matches.length, 0);

  const changeQuery = (patch: Partial<EditorSearchQuery>): void => {
    setQuery((current) => ({ ...current, ...patch }));
    if ('text' in patch) setExcluded([]);
  };
  const replace = async (): Promise<void> => {
    setReplacing(true);
    announce(await replaceInProject(projectId, query, chosen));
    setReplacing(false);
    changeQuery({});
  };

  return (
    <Screen>
      <Header title="Search">
        <IconButton label="Close Search" icon={X} onPress={onClose} />
      </Header>
      <SearchForm query={query} error={error} onChange={changeQuery} />
      <View style={styles.progress}>
        {searching && <ProgressBar label="Searching" value={progress % 1} height={2} />}
      </View>
      {matchCount >= MAX_MATCHES && (
        <Notice
          strip
          message={`Only the first ${countOf(MAX_MATCHES, 'match', 'matches')} are listed.`}
        />
      )}
      {unsearched.length > 0 && (
        <Notice
          strip
          tone="warning"
          message={`Not searched, as too large, not UTF-8 or unreadable: ${nameFiles(unsearched)}.`}
        />
      )}
      {files.length > 0 && (
        <>
          <Text role="status" variant="detail" tone="detail" style={styles.tally}>
            {tally(matchCount, files.length)}
            {searching && ' so far'}
          </Text>
          <SearchResults
            files={files}
            excluded={previewing ? excluded : undefined}
            onInclude={(path, included) =>
              setExcluded(
                included ? excluded.filter((other) => other !== path) : [...excluded, path],
              )
            }
          />
          {previewing && (
            <Button
              label={`Replace ${tally(chosenCount, chosen.length)}`}
              disabled={searching || chosenCount === 0}
              busy={replacing}
              style={styles.replace}
              onPress={replace}
            />
          )}
        </>
      )}
      {query.text === '' && (
        <EmptyState
          icon={Search}
          title="Search the project"
          message="Matches from every text file appear as you type."
        />
      )}
      {query.text !== '' && files.length === 0 && !searching && !error && (
        <EmptyState
          icon={SearchX}
          title="No matches"
          message="Try less text, or turn an option off."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: 2 },
  tally: { paddingHorizontal: space.md, paddingVertical: space.sm },
  replace: { margin: space.md },
});
