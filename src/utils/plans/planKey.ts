import type { Plan } from '@/lib/models';

export function joinShowingIds(showingIds: readonly string[]): string {
  return showingIds.join('|');
}

/** Equal for the same showings, also after a refetch. */
export function toPlanKey({ showings }: Plan): string {
  return joinShowingIds(showings.map(({ id }) => id));
}

export function holdsShowing(planKey: string, showingId: string): boolean {
  return `|${planKey}|`.includes(`|${showingId}|`);
}
