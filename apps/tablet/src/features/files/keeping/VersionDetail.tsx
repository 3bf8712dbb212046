import FileDigit from 'lucide-react-native/icons/file-digit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, reportError, Row, toast } from '../../../components';
import { goBack } from '../../../navigation/navigate';
import { formatSize, getServices } from '../../../services';
import { themedStyles } from '../../../theme';
import { DiffView } from '../diff/DiffView';
import { absolutePath } from '../listing';
import { Loaded } from '../Loaded';
import { baseName } from '../paths';
import { decodeText, looksBinary } from '../text/codec';
import { MAX_EDITABLE_BYTES } from '../text/text-file';
import { useFileQuery } from '../use-file-query';
import { versionLocation } from './history';
import { restoreVersion } from './restoring';
import { describeVersion, type Version } from './versions';

interface VersionDetailProps {
  projectId: string;
  version: Version;
}

/** Empty for a missing file, and null for one that cannot be shown as text. */
async function comparableText(location: string): Promise<string | null> {
  const { files } = getServices();
  const stat = await files.stat(location);
  if (!stat) return '';
  if (stat.size > MAX_EDITABLE_BYTES) return null;
  const bytes = await files.read(location);
  return looksBinary(bytes) ? null : (decodeText(bytes)?.text ?? null);
}

export function VersionDetail({ projectId, version }: VersionDetailProps): ReactNode {
  const styles = useStyles();
  const [busy, setBusy] = useState(false);
  const query = useFileQuery([projectId, version.path, 'comparison', version.replacedAt], () =>
    Promise.all([
      comparableText(versionLocation(projectId, version)),
      comparableText(absolutePath(projectId, version.path)),
    ]),
  );

  async function restore(): Promise<void> {
    setBusy(true);
    try {
      await restoreVersion(projectId, version);
      toast(`Restored “${baseName(version.path)}”`);
      goBack();
    } catch (error) {
      setBusy(false);
      reportError(error, 'Could not restore');
    }
  }

  return (
    <View style={styles.detail}>
      <Row {...describeVersion(version)} style={styles.bar}>
        <Button label="Restore" icon={RotateCcw} busy={busy} onPress={restore} />
      </Row>
      <Loaded query={query} failure="Could not open this version">
        {([before, after]) =>
          before === null || after === null ? (
            <EmptyState
              icon={FileDigit}
              title="No comparison for this file"
              message={`Only Unicode text up to ${formatSize(MAX_EDITABLE_BYTES)} is compared. You can still restore this version, and the present one will be kept.`}
            />
          ) : (
            <DiffView before={before} after={after} caption="Changes since this version" />
          )
        }
      </Loaded>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  detail: { flex: 1 },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
