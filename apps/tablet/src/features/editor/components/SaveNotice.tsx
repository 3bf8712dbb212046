import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, toast } from '../../../components';
import { getServices } from '../../../services';
import { space } from '../../../theme';
import { baseName } from '../../files';
import { getBufferText } from '../documents/buffers';
import { loadFromDisk } from '../documents/disk-changes';
import { saveAll, saveTab } from '../documents/saving';
import { useTabs } from '../documents/tabs-store';

async function copyText(path: string): Promise<void> {
  await getServices().device.copyText(getBufferText(path) ?? '');
  toast('Copied');
}

/** Stays for as long as some tab's text cannot be saved, and offers the ways out. */
export function SaveNotice(): ReactNode {
  const tab = useTabs((state) => state.tabs.find(({ trouble }) => trouble));
  if (!tab?.trouble) return null;
  const { id, path, trouble } = tab;
  const name = `“${baseName(path)}”`;
  if (trouble.kind === 'failed') {
    return (
      <Notice strip tone="error" message={`${name} is not saved. ${trouble.message}`}>
        <View style={styles.actions}>
          <Button label="Copy text" variant="plain" onPress={() => copyText(path)} />
          <Button label="Try again" variant="secondary" onPress={saveAll} />
        </View>
      </Notice>
    );
  }
  const changed = trouble.kind === 'changed';
  return (
    <Notice
      strip
      tone="warning"
      message={`${name} was ${changed ? 'changed' : 'removed'} outside the editor while you were editing it.`}
    >
      <View style={styles.actions}>
        <Button
          label={changed ? 'Reload file' : 'Discard mine'}
          variant="secondary"
          onPress={() => loadFromDisk(id)}
        />
        <Button label="Keep mine" variant="secondary" onPress={() => saveTab(id, 'overwrite')} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
