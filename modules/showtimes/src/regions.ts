/** In display order. `Cinema.region` holds the Korean name, or a chain's own name for any other region. */
export const REGIONS = [
  { ko: '서울', en: 'Seoul' },
  { ko: '경기·인천', en: 'Gyeonggi · Incheon' },
  { ko: '강원', en: 'Gangwon' },
  { ko: '대전·충청', en: 'Daejeon · Chungcheong' },
  { ko: '부산·대구·경상', en: 'Busan · Daegu · Gyeongsang' },
  { ko: '광주·전라·제주', en: 'Gwangju · Jeolla · Jeju' },
] as const;

export type Region = (typeof REGIONS)[number]['ko'];
