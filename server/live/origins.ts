import { type Chain, CHAIN_SITES } from '@cinema/showtimes';
import { z } from 'zod';

const originSchema = z.url({ protocol: /^https?$/ });

/** The chain's own site, unless `CHAIN_A_URL` or its like replaces it. */
export function getOrigin(chain: Chain): string {
  const setting = `CHAIN_${chain}_URL`;
  const { data: origin } = originSchema.safeParse(process.env[setting]?.trim() || CHAIN_SITES[chain]);
  if (!origin) throw new Error(`${setting} must be an address that starts with http:// or https://.`);
  return origin.replace(/\/+$/, '');
}
