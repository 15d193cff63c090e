import type { SavedPlan } from '@/lib/models';

type ArchiveGroup = { date: string; isPast: boolean; plans: SavedPlan[] };

/** Coming dates first, nearest on top; then past dates, latest on top. */
export function groupByDate(plans: readonly SavedPlan[], openDate: string): ArchiveGroup[] {
  const plansByDate = new Map<string, SavedPlan[]>();
  for (const plan of plans.slice().sort((a, b) => (a.savedAt < b.savedAt ? 1 : -1))) {
    plansByDate.set(plan.date, [...(plansByDate.get(plan.date) ?? []), plan]);
  }
  const groups = [...plansByDate.keys()]
    .sort()
    .map((date) => ({ date, isPast: date < openDate, plans: plansByDate.get(date)! }));
  return [...groups.filter(({ isPast }) => !isPast), ...groups.filter(({ isPast }) => isPast).reverse()];
}
