import type { Chain, Region } from '@cinema/showtimes';

type SampleCinema = { name: string; nameEn: string; region: Region; screens: number };

/** All invented. A cinema's place in its list is its branch code, so new ones go at the end. */
export const SAMPLE_CINEMAS: Record<Chain, readonly SampleCinema[]> = {
  A: [
    { name: '강변나루', nameEn: 'Riverside', region: '서울', screens: 20 },
    { name: '은행나무길', nameEn: 'Ginkgo Avenue', region: '서울', screens: 9 },
    { name: '새들신도시', nameEn: 'Saedeul New Town', region: '경기·인천', screens: 12 },
    { name: '눈꽃고개', nameEn: 'Snowflake Pass', region: '강원', screens: 5 },
    { name: '별빛과학공원', nameEn: 'Starlight Science Park', region: '대전·충청', screens: 10 },
    { name: '파도광장', nameEn: 'Wave Square', region: '부산·대구·경상', screens: 14 },
    { name: '대숲마을', nameEn: 'Bamboo Village', region: '광주·전라·제주', screens: 6 },
  ],
  B: [
    { name: '옛거리', nameEn: 'Old Town', region: '서울', screens: 8 },
    { name: '구름타워', nameEn: 'Cloud Tower', region: '서울', screens: 18 },
    { name: '호수정원아울렛(물빛역)', nameEn: 'Lake Garden Outlet', region: '경기·인천', screens: 10 },
    { name: '솔바람', nameEn: 'Pine Breeze', region: '강원', screens: 4 },
    { name: '느티나무터미널', nameEn: 'Zelkova Terminal', region: '대전·충청', screens: 7 },
    { name: '사과꽃로', nameEn: 'Apple Blossom Road', region: '부산·대구·경상', screens: 9 },
    { name: '돌담길', nameEn: 'Stone Wall Lane', region: '광주·전라·제주', screens: 6 },
  ],
  C: [
    { name: '등대항', nameEn: 'Harbour', region: '부산·대구·경상', screens: 4 },
    { name: '달맞이언덕', nameEn: 'Moonrise Hill', region: '서울', screens: 16 },
    { name: '노을포구', nameEn: 'Sunset Quay', region: '경기·인천', screens: 8 },
    { name: '메밀들', nameEn: 'Buckwheat Fields', region: '강원', screens: 5 },
    { name: '온천장터', nameEn: 'Hot Spring Market', region: '대전·충청', screens: 7 },
    { name: '귤빛바다', nameEn: 'Tangerine Bay', region: '광주·전라·제주', screens: 6 },
    { name: '종이비행기몰', nameEn: 'Paper Plane Mall', region: '경기·인천', screens: 11 },
  ],
};
