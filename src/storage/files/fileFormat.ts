import type * as z from 'zod/mini';

import type { StorageTopic } from './problems';

/** Takes a file's data from one version to the next. The schema checks the end result. */
export type Migration = (data: never) => unknown;

export type FileFormat<T> = {
  topic: StorageTopic;
  schema: z.ZodMiniType<T>;

  /** In order, from version 1: each one raises the file's version. */
  migrations?: readonly Migration[];

  /** Joins what an older app set aside with what it saved since. Without this, the later save stands. */
  join?: (returned: T, since: T) => T;
};

export function getVersion({ migrations = [] }: Pick<FileFormat<unknown>, 'migrations'>): number {
  return migrations.length + 1;
}

/** Throws unless the data, brought up to date, is valid. */
export function parseStored<T>(
  { schema, migrations = [] }: FileFormat<T>,
  version: number,
  data: unknown,
): T {
  return schema.parse(
    migrations.slice(version - 1).reduce((older, migrate) => migrate(older as never), data),
  );
}

/** A list's `join`: the items of both, and the later one where they share a key. */
export function joinBy<T>(getKey: (item: T) => string): (returned: T[], since: T[]) => T[] {
  return (returned, since) => [
    ...new Map([...returned, ...since].map((item) => [getKey(item), item])).values(),
  ];
}
