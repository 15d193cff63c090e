export const en = {
  details: {
    title: 'Details',
    finishBy: 'Finish by',
    finishTime: 'Last film ends by',
    any: 'Any',
    mealLength: { group: 'Time to eat', less: 'Less time to eat', more: 'More time to eat' },
    seats: { group: 'Seats needed', less: 'Fewer seats', more: 'More seats' },
    skipSpecialHalls: 'Skip special halls',
    specialHalls: 'IMAX, 4DX, Dolby, Gold Class, boutique and the like',
    maxFilms: { group: 'Maximum films per plan', less: 'Fewer films', more: 'More films' },
    dayPassOnly: 'One-day pass showings only',
    dayPassNote: 'Pass eligibility is our estimate. Confirm it with {{chain}} before you buy.',
    filmsNote: 'Must-sees, versions and pinned showings',
  },
};

export const ko: typeof en = {
  details: {
    title: '상세 설정',
    finishBy: '끝나는 시간',
    finishTime: '마지막 영화 종료',
    any: '무관',
    mealLength: { group: '식사 시간', less: '식사 시간 줄이기', more: '식사 시간 늘리기' },
    seats: { group: '필요한 좌석', less: '좌석 줄이기', more: '좌석 늘리기' },
    skipSpecialHalls: '특별관 제외',
    specialHalls: 'IMAX, 4DX, 돌비, 골드클래스, 샤롯데, 부티크 등',
    maxFilms: { group: '최대 관람 편수', less: '편수 줄이기', more: '편수 늘리기' },
    dayPassOnly: '원데이 프리패스 회차만',
    dayPassNote: '프리패스 적용 여부는 추정이에요. 구매 전에 {{chain}}에서 꼭 확인해 주세요.',
    filmsNote: '꼭 볼 영화, 상영 타입, 회차 고정',
  },
};
