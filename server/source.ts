import type { Chain, Cinema, CinemasReply, ShowingsReply } from '@cinema/showtimes';

import { pack, type PackedReply } from './packedReply';

export type CinemaKey = Pick<Cinema, 'chain' | 'branchCode'>;

/** Where showtimes come from. A source that cannot answer throws, and the routes reply `failed`. */
export type Source<Cinemas = CinemasReply, Showings = ShowingsReply> = {
  readCinemas: (chain: Chain) => Promise<Cinemas>;
  readShowings: (cinema: CinemaKey, date: string) => Promise<Showings>;
  close?: () => Promise<void>;
};

export type PackedSource = Source<PackedReply, PackedReply>;

export function toCinemaId({ chain, branchCode }: CinemaKey): string {
  return `${chain}:${branchCode}`;
}

/** Its replies have no expiry, so no cache keeps them: the real readers may use this address next. */
export function toPackedSource(source: Source): PackedSource {
  return {
    readCinemas: async (chain) => pack('cinemas', await source.readCinemas(chain)),
    readShowings: async (cinema, date) => pack('showings', await source.readShowings(cinema, date)),
    close: source.close,
  };
}
