import type { Plan } from '@/lib/models';

/** Colours are given per cinema and day. Side by side, each title needs the same one, and one of its own. */
export function matchColors<T extends Plan>(plans: readonly T[]): T[] {
  const colorsByTitle = new Map<string, number>();
  function pickColor(title: string, wanted = 0): number {
    const taken = [...colorsByTitle.values()];
    let color = wanted;
    for (let next = 0; taken.includes(color); next++) color = next;
    if (!colorsByTitle.has(title)) colorsByTitle.set(title, color);
    return colorsByTitle.get(title)!;
  }
  return plans.map((plan) => ({
    ...plan,
    colorIndexes: plan.showings.map(({ filmTitle }, index) =>
      pickColor(filmTitle.replace(/\s/g, ''), plan.colorIndexes[index]),
    ),
  }));
}
