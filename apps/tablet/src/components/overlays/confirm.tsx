import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { useDoubleTapGuard } from '../double-tap';
import { showSheet } from './overlay-store';
import { SheetBody } from './SheetBody';

interface ConfirmOptions {
  title: string;
  message: string;
  /** The verb, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** It can appear under the menu item that opened it, so a double tap there must not press it. */
function DestructiveButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const isGuarded = useDoubleTapGuard();
  return (
    <View>
      <Button label={label} variant="danger" onPress={onPress} />
      {isGuarded && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </View>
  );
}

export async function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
}: ConfirmOptions): Promise<boolean> {
  const answer = await showSheet<true>(
    (close) => (
      <SheetBody
        title={title}
        message={message}
        footer={
          <>
            {destructive ? (
              <DestructiveButton label={confirmLabel} onPress={() => close(true)} />
            ) : (
              <Button label={confirmLabel} onPress={() => close(true)} />
            )}
            <Button label={cancelLabel} variant="plain" onPress={() => close()} />
          </>
        }
      />
    ),
    { label: title },
  );
  return answer === true;
}
