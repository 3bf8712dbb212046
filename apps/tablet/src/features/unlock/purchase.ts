import type { PurchaseOutcome } from '@coilpad/contracts';
import { create } from 'zustand';
import { reportError, toast } from '../../components';
import { describeError, getServices } from '../../services';
import { loadUsage, setUnlocked, useUsage } from './usage-store';

interface PurchaseState {
  busy: 'buy' | 'restore' | null;
  /** A parent or a bank has yet to approve the purchase. */
  pending: boolean;
  problem: string | null;
}

export const usePurchase = create<PurchaseState>(() => ({
  busy: null,
  pending: false,
  problem: null,
}));

async function grant(): Promise<void> {
  const isNews = !useUsage.getState().unlocked;
  usePurchase.setState({ pending: false, problem: null });
  if (isNews) toast('Coilpad is unlocked. Thank you!');
  await setUnlocked(true).catch(reportError);
}

export async function startUnlock(): Promise<void> {
  await loadUsage();
  getServices().billing.subscribe((ownership) => {
    if (ownership === 'owned') void grant();
    else if (ownership === 'pending') usePurchase.setState({ pending: true });
    else if (useUsage.getState().unlocked) setUnlocked(false).catch(reportError);
    else usePurchase.setState({ pending: false });
  });
}

async function askStore(
  busy: 'buy' | 'restore',
  ask: () => Promise<PurchaseOutcome | 'none'>,
): Promise<void> {
  if (usePurchase.getState().busy) return;
  usePurchase.setState({ busy, problem: null });
  try {
    const outcome = await ask();
    if (outcome === 'purchased' || outcome === 'owned') await grant();
    if (outcome === 'pending') usePurchase.setState({ pending: true });
    if (outcome === 'none')
      usePurchase.setState({
        problem: 'No purchase was found for the store account on this tablet.',
      });
  } catch (error) {
    usePurchase.setState({ problem: describeError(error) });
  } finally {
    usePurchase.setState({ busy: null });
  }
}

export function buy(): Promise<void> {
  return askStore('buy', () => getServices().billing.buy());
}

export function restore(): Promise<void> {
  return askStore('restore', () => getServices().billing.restore());
}
