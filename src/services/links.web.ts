import { type Chain, CHAIN_SITES } from '@cinema/showtimes';

// expo-linking would leave the app's tab, and the open results with it.
export function openChainSite(chain: Chain): void {
  window.open(CHAIN_SITES[chain], '_blank', 'noopener,noreferrer');
}
