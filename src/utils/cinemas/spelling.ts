import { disassemble, getChoseong, romanize } from 'es-hangul';
import memoize from 'lodash.memoize';

const SYLLABLES = /[가-힣]+/g;
const SYLLABLE = /[가-힣]/g;
const CONSONANT = /[\u1100-\u1112]/;
const VOWEL = /[\u1161-\u1175]/;

// Spaces, signs and accents, and the dots that a phone's twelve-key pad shows on the way to a vowel.
const IGNORED = /[^\p{L}\p{N}]|[\u119e\u11a2]/gu;

type Names = { name: string; nameEn?: string };

// NFKD, since NFKC would join the letters into syllables again.
function simplify(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED, '');
}

// Each name and syllable is spelt once, when a search first needs it.
const splitSyllable = memoize(disassemble);
const romanizeOnce = memoize(romanize);

/** The keys that type a text, so that 건댕 begins 건대입구. */
export function toKeys(text: string): string {
  return simplify(text.normalize('NFC').replace(/[가-힣ㄱ-ㅣ]/g, (syllable) => splitSyllable(syllable)));
}

export function toInitials(text: string): string {
  return simplify(text.normalize('NFC').replace(SYLLABLES, (syllables) => getChoseong(syllables)));
}

const listKeys = memoize((name: string) => [toKeys(name)]);
const listInitials = memoize((name: string) => [toInitials(name)]);

// As it is spoken, and syllable by syllable: 마곡나루 is magongnaru, yet people look for magok.
const listRomanised = memoize((name: string) =>
  [SYLLABLES, SYLLABLE].map((part) =>
    simplify(name.normalize('NFC').replace(part, (hangul) => romanizeOnce(hangul))),
  ),
);

/** Spells a branch the way that `keys` is written: in full, by its initials or in Latin letters. */
export function chooseSpelling(keys: string): (names: Names) => string[] {
  if (VOWEL.test(keys)) return ({ name }) => listKeys(name);
  if (CONSONANT.test(keys)) return ({ name }) => listInitials(name);
  return ({ name, nameEn = '' }) => [...listKeys(nameEn), ...listRomanised(name)];
}
