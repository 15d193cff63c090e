import type { Chain, Cinema, CinemasReply, ShowingsReply } from '@cinema/showtimes';

export type CinemaKey = Pick<Cinema, 'chain' | 'branchCode'>;

/** Caches may keep a reply until `expiresAt`, in epoch milliseconds. Without it, none may. */
export type Expiring<Reply> = Reply & { expiresAt?: number };

/** Where showtimes come from. A source that cannot answer throws, and the routes reply `failed`. */
export type Source = {
  readCinemas: (chain: Chain) => Promise<Expiring<CinemasReply>>;
  readShowings: (cinema: CinemaKey, date: string) => Promise<Expiring<ShowingsReply>>;
  close?: () => Promise<void>;
};

export function toCinemaId({ chain, branchCode }: CinemaKey): string {
  return `${chain}:${branchCode}`;
}
