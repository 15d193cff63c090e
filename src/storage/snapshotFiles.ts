import { type FetchSnapshot, fetchSnapshotSchema } from '@/lib/models';

import { defineJsonFile, type JsonFile, listFileKeys } from './files/jsonFile';

// About a fifth of the 5 MB that a browser gives a site.
const MAX_SNAPSHOTS = 24;

function addUnconfirmedAndWithdrawn(snapshot: object): object {
  return { ...snapshot, unconfirmedIds: [], isWithdrawn: false };
}

function getSnapshotFile(key: string): JsonFile<FetchSnapshot> {
  return defineJsonFile(`snapshot.${key}`, {
    topic: 'cache',
    schema: fetchSnapshotSchema,
    migrations: [addUnconfirmedAndWithdrawn],
  });
}

function deleteSnapshots(keys: string[]): void {
  for (const key of keys) getSnapshotFile(key).delete();
}

/** The date leads, so keys sort and compare by date. */
export function toSnapshotKey(cinemaId: string, date: string): string {
  return `${date}.${cinemaId.replace(':', '-')}`;
}

export function readSnapshot(key: string): FetchSnapshot | null {
  return getSnapshotFile(key).read();
}

/** Past the limit, the furthest dates make room. */
export function saveSnapshot(snapshot: FetchSnapshot): void {
  const key = toSnapshotKey(snapshot.cinemaId, snapshot.date);
  const others = listFileKeys('snapshot').filter((other) => other !== key);
  deleteSnapshots(others.sort().slice(MAX_SNAPSHOTS - 1));
  getSnapshotFile(key).save(snapshot);
}

export function deleteSnapshotsBefore(date: string): void {
  deleteSnapshots(listFileKeys('snapshot').filter((key) => key < date));
}
