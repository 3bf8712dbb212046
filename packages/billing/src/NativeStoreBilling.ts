import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * The store's own API, for one non-consumable product. The module finishes or acknowledges every
 * purchase that it sees. A rejection's message is a sentence for the user.
 */
export interface Spec extends TurboModule {
  price(productId: string): Promise<string>;
  /** `purchased`, `cancelled`, `pending` or `owned`. */
  purchase(productId: string): Promise<string>;
  /** `owned`, `pending`, `revoked`, `unverified` or `none`. It may come from the store's cache. */
  getPurchaseState(productId: string): Promise<string>;
  /** Has the store fetch the account's purchases, which may ask the user to sign in. */
  refreshPurchases(): Promise<void>;
  /** Carries the id of a product that was approved or refunded outside `purchase`. */
  readonly onPurchaseChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
