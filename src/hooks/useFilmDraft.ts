import type { Chain, Showing } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { editChoicesAtom, filmChoicesAtom } from '@/atoms/planning/filmChoices';
import { tuningAtom } from '@/atoms/planning/tuning';
import { type Film, type FilmChoices, NO_CHOICES, type Tuning, type Version } from '@/lib/models';
import { type MarkMode, setMark, togglePin, toggleVersion } from '@/utils/tuning/choiceEdits';

export type FilmDraft = {
  original: FilmChoices;

  /** The tuning as it would be once applied. */
  tuning: Tuning;
  setMark: (film: Film, mode: MarkMode) => void;
  toggleVersion: (film: Film, version: Version) => void;
  togglePin: (showing: Showing) => void;
  setOnlyMustSees: (isOn: boolean) => void;
  clear: () => void;

  /** Returns whether the choices were stored. */
  apply: () => boolean;
};

/** The film choices as edited in the sheet; they take effect together. */
export function useFilmDraft(chain: Chain): FilmDraft {
  const tuning = useAtomValue(tuningAtom);
  const editChoices = useSetAtom(editChoicesAtom);
  const [original] = useState(useAtomValue(filmChoicesAtom));
  const [draft, setDraft] = useState(original);

  return {
    original,
    tuning: { ...tuning, ...draft },
    setMark: (film, mode) => setDraft((choices) => setMark(choices, chain, film, mode)),
    toggleVersion: (film, version) => setDraft((choices) => toggleVersion(choices, chain, film, version)),
    togglePin: (showing) => setDraft((choices) => togglePin(choices, showing)),
    setOnlyMustSees: (onlyMustSees) => setDraft((choices) => ({ ...choices, onlyMustSees })),
    clear: () => setDraft(NO_CHOICES),
    apply: () => editChoices(original, draft),
  };
}
