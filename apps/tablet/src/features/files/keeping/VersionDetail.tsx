import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ControlRow, reportError, toast } from '../../../components';
import { goBack } from '../../../navigation/navigate';
import { themedStyles } from '../../../theme';
import { baseName } from '../paths';
import { restoreVersion } from './restoring';
import { describeVersion, type Version } from './versions';

interface VersionDetailProps {
  projectId: string;
  version: Version;
  /** Rendered below the row with the Restore button. */
  children: ReactNode;
}

export function VersionDetail({ projectId, version, children }: VersionDetailProps): ReactNode {
  const styles = useStyles();
  const [busy, setBusy] = useState(false);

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
      <ControlRow {...describeVersion(version)} style={styles.bar}>
        <Button label="Restore" icon={RotateCcw} busy={busy} onPress={restore} />
      </ControlRow>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  detail: { flex: 1 },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
