import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Button, ProgressBar, SheetBody, showDialog, Text } from '../../components';
import { countOf } from '../../services';
import { space } from '../../theme';
import { TransferCancelled, type Progress, type Watcher } from './progress';

interface Transfer {
  progress: Progress | null;
  cancelled: boolean;
}

interface ProgressDialogProps {
  title: string;
  store: StoreApi<Transfer>;
  onCancel(): void;
}

function statusOf({ progress, cancelled }: Transfer): string {
  if (cancelled) return 'Cancelling…';
  if (!progress) return 'Looking through the files…';
  return `${progress.filesDone.toLocaleString('en-US')} of ${countOf(progress.fileCount, 'file')}`;
}

function ProgressDialog({ title, store, onCancel }: ProgressDialogProps): ReactNode {
  const transfer = useStore(store);
  const fraction = transfer.progress?.fraction ?? 0;
  return (
    <SheetBody
      title={title}
      footer={
        <Button label="Cancel" variant="plain" disabled={transfer.cancelled} onPress={onCancel} />
      }
    >
      <View style={styles.meter}>
        <ProgressBar label="Progress" value={fraction} height={6} />
        <View style={styles.figures}>
          <Text variant="detail" tone="detail">
            {statusOf(transfer)}
          </Text>
          <Text variant="detail" tone="detail">
            {Math.floor(fraction * 100)}%
          </Text>
        </View>
      </View>
    </SheetBody>
  );
}

/** Runs a transfer behind a dialog with its progress. Resolves to undefined if Cancel stops it. */
export async function withProgress<Result>(
  title: string,
  transfer: (watcher: Watcher) => Promise<Result>,
): Promise<Result | undefined> {
  const store = createStore<Transfer>(() => ({ progress: null, cancelled: false }));
  const controller = new AbortController();
  const { signal } = controller;
  function cancel(): void {
    store.setState({ cancelled: true });
    controller.abort();
  }

  let closeDialog: (() => void) | undefined;
  void showDialog(
    (close) => {
      closeDialog = close;
      return <ProgressDialog title={title} store={store} onCancel={cancel} />;
    },
    { label: title, dismissible: false },
  );
  try {
    return await transfer({ signal, onProgress: (progress) => store.setState({ progress }) });
  } catch (error) {
    if (signal.aborted || error instanceof TransferCancelled) return undefined;
    throw error;
  } finally {
    closeDialog?.();
  }
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
