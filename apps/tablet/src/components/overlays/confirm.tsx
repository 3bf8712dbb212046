import { Button } from '../Button';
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
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
            <Button label={cancelLabel} variant="plain" onPress={() => close()} />
          </>
        }
      />
    ),
    { label: title },
  );
  return answer === true;
}
