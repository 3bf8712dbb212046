import { FlashList } from '@shopify/flash-list';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, Header, Loaded, Row, Screen, Text } from '../../../components';
import { useBackButton, useWindowLayout } from '../../../hooks';
import { goBack } from '../../../navigation/navigate';
import { formatSize } from '../../../services';
import { radius, space, themedStyles } from '../../../theme';
import type { TextEncoding } from '../text/encodings';
import { useFileQuery } from '../use-file-query';
import { listVersions } from './history';
import { VersionChanges } from './VersionChanges';
import { VersionDetail } from './VersionDetail';
import { describeVersion, KEEPING_BUDGET_BYTES, type Version } from './versions';

interface FileHistoryScreenProps {
  projectId: string;
  path: string;
}

export function FileHistoryScreen({ projectId, path }: FileHistoryScreenProps): ReactNode {
  const styles = useStyles();
  const { wide } = useWindowLayout();
  const [chosen, setChosen] = useState<Version>();
  const [encoding, setEncoding] = useState<TextEncoding>();
  const query = useFileQuery([projectId, path, 'versions'], () => listVersions(projectId, path));
  const detailCoversList = !wide && chosen !== undefined;
  const showList = (): void => setChosen(undefined);
  useBackButton(detailCoversList, showList);

  function renderVersions(versions: Version[]): ReactNode {
    if (versions.length === 0) {
      return (
        <EmptyState
          icon={FileClock}
          title="No earlier versions yet"
          message="Edit this file and its earlier versions appear here, including the one before every replace."
        />
      );
    }
    const shown = chosen ?? (wide ? versions[0] : undefined);
    const isShown = (version: Version): boolean => version.replacedAt === shown?.replacedAt;
    return (
      <View style={styles.panes}>
        {!detailCoversList && (
          <View role="group" aria-label="Versions" style={wide ? styles.sidebar : styles.whole}>
            <FlashList
              data={versions}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <Row
                  {...describeVersion(item)}
                  chevron={!wide}
                  tone={isShown(item) ? 'accent' : undefined}
                  style={[styles.version, isShown(item) && styles.shown]}
                  onPress={() => setChosen(item)}
                />
              )}
              ListFooterComponent={
                <Text variant="detail" tone="detail" style={styles.note}>
                  History and Recently deleted share {formatSize(KEEPING_BUDGET_BYTES)} in each
                  project. The oldest autosaves go first.
                </Text>
              }
            />
          </View>
        )}
        {shown && (
          <VersionDetail key={shown.replacedAt} projectId={projectId} version={shown}>
            <VersionChanges
              projectId={projectId}
              version={shown}
              encoding={encoding}
              onChooseEncoding={setEncoding}
            />
          </VersionDetail>
        )}
      </View>
    );
  }

  return (
    <Screen>
      <Header title="History" subtitle={path} onBack={detailCoversList ? showList : goBack} />
      <Loaded query={query} failure="Could not load the history">
        {renderVersions}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  sidebar: {
    width: 300,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  list: { padding: space.sm },
  version: { paddingHorizontal: space.md, borderRadius: radius.control },
  shown: { backgroundColor: tints.accent },
  note: { padding: space.md },
}));
