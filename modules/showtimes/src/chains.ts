export const CHAINS = ['A', 'B', 'C'] as const;

export const CHAIN_NAMES = {
  A: { ko: 'CGV', en: 'CGV' },
  B: { ko: '롯데시네마', en: 'Lotte Cinema' },
  C: { ko: '메가박스', en: 'Megabox' },
} as const;

export const CHAIN_SITES = {
  A: 'https://cgv.co.kr',
  B: 'https://www.lottecinema.co.kr',
  C: 'https://www.megabox.co.kr',
} as const;

export const DAY_PASS_CHAIN = 'A';

// The mark is part of the id, so a sample stays recognisable wherever it is stored or shared.
export const SAMPLE_BRANCH_PREFIX = 'sample-';

export type Chain = (typeof CHAINS)[number];

export function isSampleCinema({ branchCode }: { branchCode: string }): boolean {
  return branchCode.startsWith(SAMPLE_BRANCH_PREFIX);
}
