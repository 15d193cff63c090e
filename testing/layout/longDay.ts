// Invented, with names as long as the chains' longest.
import { inventCinema, OLD_TOWN, showing } from '../timetables';

export const OUTLET = inventCinema(
  'A',
  '7',
  '남한강나루아울렛 스퀘어원',
  'Namhangang Riverside Outlet Square1',
);
export const CINEMAS = [
  OUTLET,
  OLD_TOWN,
  inventCinema('C', '7', '더부티크 등대항백화점', 'The Boutique Harbour'),
];

const FILMS = [
  {
    filmTitle: '극장판 등대지기 탐정단: 안개 속의 마지막 여객선',
    filmTitleEn: 'The Lighthouse Detectives the Movie: Last Ferry into the Fog',
    format: 'IMAX LASER 2D 자막',
    screen: 'IMAX관',
    specialHall: true,
    seatsLeft: 624,
  },
  { filmTitle: '봄', filmTitleEn: 'Spring', screen: '컴포트 12관', soldOut: true, seatsLeft: 0 },
  { filmTitle: '구름 우체국', filmTitleEn: 'Cloud Post', format: 'ULTRA 4DX 2D 더빙', seatsLeft: null },
];
const SLOTS = ['09:00-11:00', '12:50-14:40', '15:00-17:00', '19:30-21:30', '23:50-25:50'];

export const SHOWINGS = FILMS.flatMap((film, index) =>
  SLOTS.map((times, slot) =>
    showing(`film${index}`, times, {
      ...film,
      ...(slot === 3 && { format: '2D' }),
      cinemaId: OUTLET.id,
      seatsTotal: 700,
    }),
  ),
);
