import { useAtom, useAtomValue } from 'jotai';
import { useState } from 'react';

import { cinemaAtom } from '@/atoms/planning/plannerState';
import { filmMarksAtom } from '@/atoms/planning/tuning';
import type { Film, FilmFilter } from '@/lib/models';

export type MarkMode = FilmFilter['mode'] | 'neutral';

type MarkDraft = {
  appliedMarks: FilmFilter[];
  getMode: (film: Film) => MarkMode;
  setMode: (film: Film, mode: MarkMode) => void;
  clear: () => void;

  /** Returns whether the marks were stored. */
  apply: () => boolean;
};

/** The film marks as edited in the sheet; they take effect together. */
export function useMarkDraft(): MarkDraft {
  const chain = useAtomValue(cinemaAtom)?.chain;
  const [appliedMarks, applyMarks] = useAtom(filmMarksAtom);
  const [draft, setDraft] = useState(appliedMarks);

  function setMode({ filmId, filmTitle, filmTitleEn }: Film, mode: MarkMode): void {
    const updatedAt = new Date().toISOString();
    const added =
      chain && mode !== 'neutral' ? [{ chain, filmId, filmTitle, filmTitleEn, mode, updatedAt }] : [];
    setDraft((marks) => [...marks.filter((mark) => mark.filmId !== filmId), ...added]);
  }

  return {
    appliedMarks,
    getMode: (film) => draft.find(({ filmId }) => filmId === film.filmId)?.mode ?? 'neutral',
    setMode,
    clear: () => setDraft([]),
    apply: () => applyMarks(draft),
  };
}
