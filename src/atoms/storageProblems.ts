import { atom } from 'jotai';

import { listenForProblems, type StorageProblem } from '@/storage/files/problems';

export const storageProblemsAtom = atom<StorageProblem[]>([]);

storageProblemsAtom.onMount = (setProblems) =>
  listenForProblems((problem) =>
    setProblems((known) => [
      ...known.filter(({ topic, cause }) => topic !== problem.topic || cause !== problem.cause),
      problem,
    ]),
  );
