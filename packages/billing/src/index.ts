import type { Billing, NetworkState } from '@coilpad/contracts';
import StoreBilling from './NativeStoreBilling';
import { createStoreBilling } from './store-billing';

export function createBilling(productId: string, network: NetworkState): Billing {
  return createStoreBilling(StoreBilling, productId, network);
}
