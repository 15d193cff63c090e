import type { ParseKeys } from 'i18next';
import { atom } from 'jotai';

type Toast = { key: ParseKeys; values?: Record<string, string | number>; onUndo?: () => void };

export const toastAtom = atom<Toast | null>(null);
