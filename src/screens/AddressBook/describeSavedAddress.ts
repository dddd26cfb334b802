import { shortenAddress } from '@/components';
import type { SavedAddress } from '@/core/query/addressBook';

export function describeSavedAddress({ networkName, address }: SavedAddress): string {
  return `${networkName} · ${shortenAddress(address)}`;
}
