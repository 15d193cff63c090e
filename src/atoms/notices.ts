import { atom } from 'jotai';

import { listenForProblems, type StorageProblem } from '@/storage/problems';

type Toast = {
  key:
    | 'storage.writeFailed'
    | 'search.full'
    | 'settings.cacheCleared'
    | `archive.${'saved' | 'alreadySaved' | 'full' | 'deleted'}`
    | `plan.${'copied' | 'copyFailed' | 'shareFailed'}`
    | `calendar.${'added' | 'downloaded'}`;
  limit?: number;
  onUndo?: () => void;
};

export const toastAtom = atom<Toast | null>(null);

export const storageProblemsAtom = atom<StorageProblem[]>([]);

storageProblemsAtom.onMount = (setProblems) =>
  listenForProblems((problem) =>
    setProblems((known) => [
      ...known.filter(({ topic, cause }) => topic !== problem.topic || cause !== problem.cause),
      problem,
    ]),
  );
