import type { Chain } from '@cinema/showtimes';

type SpecialHall = { name: string; format: string; seats: number };

/** By screen number, so a larger cinema has more: a big screen, moving seats, a lounge, and one other. */
export const SPECIAL_HALLS: Record<Chain, Record<number, SpecialHall>> = {
  A: {
    1: { name: 'IMAX관', format: 'IMAX LASER 2D', seats: 412 },
    5: { name: '4DX관', format: '4DX 2D', seats: 144 },
    8: { name: '골드클래스 8관', format: '골드클래스 2D', seats: 36 },
    11: { name: 'SCREENX관', format: 'SCREENX 2D', seats: 196 },
  },
  B: {
    1: { name: '1관', format: '수퍼플렉스 2D', seats: 386 },
    5: { name: '5관', format: '수퍼 4D 2D', seats: 128 },
    8: { name: '8관 샤롯데', format: '샤롯데 2D', seats: 32 },
    11: { name: '11관', format: '수퍼 S 2D', seats: 104 },
  },
  C: {
    1: { name: 'Dolby Cinema', format: 'Dolby Cinema 2D', seats: 354 },
    5: { name: 'MX4D관', format: 'MX4D 2D', seats: 120 },
    8: { name: '더부티크 108호', format: '더부티크 2D', seats: 48 },
    11: { name: '리클라이너 11관', format: '리클라이너 2D', seats: 72 },
  },
};
