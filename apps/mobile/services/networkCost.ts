import { requireOptionalNativeModule } from 'expo';

interface NetworkCost {
  isExpensive(): boolean;
  addListener(event: 'onChange', listener: () => void): unknown;
}

/** In `modules/network-cost`, for iOS, where NetInfo takes only mobile data to be expensive. */
export const networkCost = requireOptionalNativeModule<NetworkCost>('NetworkCost');
