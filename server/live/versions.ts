// How the three chains' names for a film and its version are put into the app's words.

import { keepIfEnglish } from '../rows/english';
import type { ShowingRow } from '../rows/showingRow';
import { sortTags, splitTitle } from './titles';

const ORDINARY = '일반';
const SPECIAL_PROJECTION = /IMAX|4D|SCREEN ?X|DOLBY|ATMOS/i;

type VersionParts = {
  title: string;
  titleEn: string;
  projection: string;
  halls: string[];
  isSpecialHall: boolean;

  /** 자막 or 더빙. */
  language?: string;

  /** Events, and anything else that the chain marks the showing with. */
  tags: string[];
};

type Version = Pick<ShowingRow, 'filmTitle' | 'filmTitleEn' | 'format' | 'specialHall'>;

export function isOrdinary(name: string): boolean {
  return name === '' || name === ORDINARY;
}

export function isSpecialProjection(projection: string): boolean {
  return SPECIAL_PROJECTION.test(projection);
}

function squeeze(text: string): string {
  return text.toUpperCase().replaceAll(' ', '');
}

/** The format reads like `골드클래스 2D(자막) 무대인사`, and names nothing twice. */
export function describeVersion(parts: VersionParts): Version {
  const { title, tags } = splitTitle(parts.title);
  const tagged = sortTags([...parts.tags, ...tags]);
  const language = parts.language || tagged.language;

  let format = parts.projection;
  const isNew = (name: string): boolean => !isOrdinary(name) && !squeeze(format).includes(squeeze(name));
  for (const hall of parts.halls) if (isNew(hall)) format = `${hall} ${format}`.trim();
  if (isNew(language)) format = `${format}(${language})`;
  for (const event of tagged.events) if (isNew(event)) format = `${format} ${event}`.trim();

  return {
    filmTitle: title,
    filmTitleEn: keepIfEnglish(splitTitle(parts.titleEn).title),
    format,
    specialHall: parts.isSpecialHall || isSpecialProjection(parts.projection),
  };
}
