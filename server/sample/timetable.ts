import { createHash } from 'node:crypto';

import { type Chain, DAY_PASS_CHAIN } from '@cinema/showtimes';

import { ADVERT_MINUTES, type ShowingRow } from '../showingRows';
import { type CinemaKey, toCinemaId } from '../source';
import { SAMPLE_FILMS } from './films';

const ORDINARY_FORMAT = '2D';
const FIRST_START = 7 * 60 + 30;
const LAST_START = 25 * 60 + 40;
const SCREENS_PER_PREMIUM_HALL = 5;
const PREMIUM_FORMATS: Record<Chain, readonly string[]> = {
  A: ['IMAX LASER 2D', '4DX 2D', 'SCREENX 2D', '골드클래스 2D'],
  B: ['수퍼플렉스 2D', '샤롯데 2D', '수퍼 4D', '3D'],
  C: ['Dolby Cinema 2D', '더 부티크 2D', 'MX4D 2D', '3D'],
};

/** A whole number from 0 up to, but not including, `limit`. */
type Draw = (limit: number) => number;

function createDraw(seed: string): Draw {
  let count = 0;
  return (limit) => createHash('sha256').update(`${seed}:${count++}`).digest().readUInt32BE() % limit;
}

// The kinds come round in turn, so that even the smallest cinema has each of them every day.
function drawSeatsLeft(turn: number, seatsTotal: number, draw: Draw): number | null {
  if (turn % 11 === 3) return 0;
  if (turn % 13 === 6) return null;
  return turn % 7 === 2 ? 1 + draw(9) : 10 + draw(seatsTotal - 9);
}

function judgeDayPass(chain: Chain, isPremium: boolean, turn: number): boolean | null {
  if (chain !== DAY_PASS_CHAIN) return null;
  if (isPremium) return false;
  return turn % 9 === 4 ? null : true;
}

/** An invented day that is the same for the same cinema and date. */
export function inventRows(cinema: CinemaKey, screens: number, date: string): ShowingRow[] {
  const { chain, branchCode } = cinema;
  const draw = createDraw(`${toCinemaId(cinema)}:${date}`);
  const drawForBuilding = createDraw(toCinemaId(cinema));
  const filmCount = Math.min(screens + 3, SAMPLE_FILMS.length);
  const rows: ShowingRow[] = [];

  for (let screen = 0; screen < screens; screen++) {
    const isPremium = screen % SCREENS_PER_PREMIUM_HALL === 0;
    const hallFormat = isPremium ? PREMIUM_FORMATS[chain][screen / SCREENS_PER_PREMIUM_HALL] : undefined;
    const seatsTotal = (isPremium ? 220 : 80) + drawForBuilding(140);
    let start = FIRST_START + 5 * draw(24);

    for (let slot = 0; start <= LAST_START; slot++) {
      // A screen alternates its own film with others; the first two screens share the hit.
      const ownFilm = isPremium ? 0 : (screen - 1) % filmCount;
      const filmIndex = slot % 2 === 0 ? ownFilm : draw(filmCount);
      const { title, titleEn, runtimeMin, versions } = SAMPLE_FILMS[filmIndex]!;
      const version = versions ? `(${versions[draw(versions.length)]})` : '';
      const end = start + ADVERT_MINUTES + runtimeMin;

      rows.push({
        branchCode,
        date,
        filmId: `sample-film-${filmIndex + 1}`,
        filmTitle: title,
        filmTitleEn: titleEn,
        format: (hallFormat ?? ORDINARY_FORMAT) + version,
        screenId: String(screen + 1),
        screen: `${screen + 1}관`,
        start,
        end,
        runtimeMin,
        seatsLeft: drawSeatsLeft(rows.length, seatsTotal, draw),
        seatsTotal,
        dayPassEligible: judgeDayPass(chain, isPremium, rows.length),
      });
      start = 5 * (Math.ceil(end / 5) + 2 + draw(3));
    }
  }
  return rows;
}
