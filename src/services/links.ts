import { type Chain, CHAIN_SITES } from '@cinema/showtimes';
import { openURL } from 'expo-linking';

export function openChainSite(chain: Chain): void {
  void openURL(CHAIN_SITES[chain]);
}
