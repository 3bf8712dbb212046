import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactNode } from 'react';
import { Button, Group, SheetBody, showSheet } from '../../../components';
import { usePurchase } from '../purchase';
import { COUNTER_NAMES, FREE_USES, type Counter } from '../quota';
import { useUsage } from '../usage-store';
import { Counters } from './Counters';
import { PurchaseButtons } from './PurchaseButtons';

const TITLE = 'Unlock Coilpad';

function Paywall({ spent, close }: { spent?: Counter; close(): void }): ReactNode {
  const unlocked = useUsage((usage) => usage.unlocked);
  useEffect(() => {
    if (unlocked) close();
  }, [unlocked, close]);

  const cause = spent
    ? `You have used your ${FREE_USES} free ${COUNTER_NAMES[spent].plural}. `
    : '';
  return (
    <SheetBody
      title={TITLE}
      icon={LockOpen}
      message={`${cause}One purchase removes every limit for good. The Library, past jobs and exporting your projects are always free.`}
      footer={
        <>
          <PurchaseButtons />
          <Button label="Cancel" variant="plain" onPress={close} />
        </>
      }
    >
      <Group title="Free uses left">
        <Counters />
      </Group>
    </SheetBody>
  );
}

/** Resolves when the sheet closes, which it does by itself after a purchase. */
export function showPaywall(spent?: Counter): Promise<void> {
  usePurchase.setState({ problem: null });
  return showSheet((close) => <Paywall spent={spent} close={close} />, { label: TITLE });
}
