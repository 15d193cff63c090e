import { createHash } from 'node:crypto';

/** A whole number from 0 up to, but not including, `limit`. */
export type Draw = (limit: number) => number;

export function createDraw(seed: string): Draw {
  let count = 0;
  return (limit) => createHash('sha256').update(`${seed}:${count++}`).digest().readUInt32BE() % limit;
}
