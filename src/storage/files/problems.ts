const unreported: StorageProblem[] = [];
let listener: ((problem: StorageProblem) => void) | null = null;

export type StorageTopic =
  'settings' | 'favourites' | 'filmMarks' | 'pins' | 'archive' | 'calendar' | 'cache';
export type StorageProblem = { topic: StorageTopic; cause: 'restored' | 'damaged' | 'newer' };

// Files are first read during a render, which must not set state: so deliver afterwards.
function deliverSoon(): void {
  queueMicrotask(() => {
    if (listener) unreported.splice(0).forEach(listener);
  });
}

export function reportProblem(problem: StorageProblem): void {
  unreported.push(problem);
  deliverSoon();
}

/** Delivers earlier problems too. Returns the function that stops listening. */
export function listenForProblems(onProblem: (problem: StorageProblem) => void): () => void {
  listener = onProblem;
  deliverSoon();
  return () => {
    listener = null;
  };
}
