// How the three chains' rows are put into the app's words.

import type { ShowingRow } from '../showingRows';

const ORDINARY_HALL = '일반';
const BRACKETS = /\s*[([]([^()[\]]*)[)\]]/g;
const VERSION_TAG =
  /^(더빙|자막|한글 ?자막|우리말 ?(녹음|더빙)|무대 ?인사|.*패키지|dub(bed)?|sub(titled)?|((imax|laser|4dx|screenx|atmos|[23]d) ?)+)$/i;

/** Drops the known version tags from a title's brackets, and keeps whatever else they hold. */
function stripVersionTags(title: string): string {
  const stripped = title.replace(BRACKETS, (brackets, content: string) => {
    const kept = content.split(',').filter((part) => !VERSION_TAG.test(part.trim()));
    return kept.length === 0 ? '' : brackets.replace(content, () => kept.join(',').trim());
  });
  return stripped.trim() || title;
}

/** The chains repeat the Korean where they have no English. */
export function keepIfEnglish(name: string): string | undefined {
  return name === '' || /\p{Script=Hangul}/u.test(name) ? undefined : name;
}

export function toTitles(korean: string, english: string): Pick<ShowingRow, 'filmTitle' | 'filmTitleEn'> {
  return { filmTitle: stripVersionTags(korean), filmTitleEn: keepIfEnglish(stripVersionTags(english)) };
}

/** Such as `골드클래스 2D(자막)`. A hall or version that the projection already names is not repeated. */
export function toFormat(projection: string, halls: string[], version = ''): string {
  let format = projection;
  const isNew = (word: string): boolean => !format.toUpperCase().includes(word.toUpperCase());

  for (const hall of halls) if (hall !== ORDINARY_HALL && isNew(hall)) format = `${hall} ${format}`.trim();
  return isNew(version) ? `${format}(${version})` : format;
}

/** Seats that cannot be bought yet are unknown, but none left is sold out either way. */
export function toSeatsLeft(freeSeats: number | null, isOnSale: boolean): number | null {
  return isOnSale || freeSeats === 0 ? freeSeats : null;
}
