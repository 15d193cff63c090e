// Halls and formats in English. Nothing is guessed: a word that is not known stays Korean.

const HANGUL = /\p{Script=Hangul}/u;
const HANGUL_WORDS = /\p{Script=Hangul}+/gu;

// Says no more than the Korean does, and Lotte Cinema calls its 샤롯데 "CINEMA 1" beside the real one.
const ONLY_A_NUMBER = /^(cinema \d|\d+$)/i;

const GLOSSARY = new Map(
  Object.entries({
    자막: 'Subtitled',
    더빙: 'Dubbed',
    무대인사: 'Stage Greeting',
    응원상영: 'Cheer-along',
    싱어롱: 'Sing-along',
    시사회: 'Preview',
    기획전: 'Special Programme',
    굿즈패키지: 'Merchandise Package',
    팝콘: 'Popcorn',
    패키지: 'Package',
    특별관: 'Special Hall',
    리클라이너: 'Recliner',
    프라이빗: 'Private',
    스위트: 'Suite',
    아이맥스: 'IMAX',
    골드클래스: 'Gold Class',
    프리미엄관: 'Premium',
    샤롯데: 'Charlotte',
    수퍼: 'Super',
    수퍼플렉스: 'Super Plex',
    씨네패밀리: 'Cine Family',
    씨네커플: 'Cine Couple',
    씨네컴포트: 'Cine Comfort',
    컴포트: 'Comfort',
    더부티크: 'The Boutique',
  }),
);

export type Term = [korean: string, english: string];

function applyGlossary(text: string): string {
  return text.replace(HANGUL_WORDS, (word) => GLOSSARY.get(word) ?? word);
}

/** The chains repeat the Korean where they have no English. */
export function keepIfEnglish(name: string): string | undefined {
  return name === '' || HANGUL.test(name) ? undefined : name;
}

/** The glossary wins over a chain's English, which has misspellings. */
export function isNewTerm([korean, english]: Term): boolean {
  return HANGUL.test(applyGlossary(korean)) && keepIfEnglish(english) !== undefined;
}

/** Undefined where it would read the same. */
export function translateFormat(format: string, terms: Iterable<Term>): string | undefined {
  let english = format;
  for (const [korean, term] of terms) english = english.replace(korean, () => term);
  english = applyGlossary(english);
  return english === format ? undefined : english;
}

/** Undefined where it is not known whole, and for a plain `3관`, which the app words itself. */
export function translateScreen(screen: string, chainsEnglish = ''): string | undefined {
  if (!HANGUL.test(screen) || /^\d+관$/.test(screen)) return undefined;
  const given = ONLY_A_NUMBER.test(chainsEnglish) ? undefined : keepIfEnglish(chainsEnglish);
  const numbered = screen.replace(/(\d+)관/g, 'Screen $1').replace(/(?<=\w[A-Z])관|(?<=\d)호/gi, '');
  return given ?? keepIfEnglish(applyGlossary(numbered));
}
