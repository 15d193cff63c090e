export const en = {
  details: {
    title: 'Details',
    maxFilms: 'Maximum films per plan',
    upTo: 'Up to {{films}} films',
    fewerFilms: 'Fewer films',
    moreFilms: 'More films',
    dayPass: 'Day pass',
    dayPassOnly: 'One-day pass showings only',
    dayPassNote: 'Pass eligibility is our estimate. Confirm it with {{chain}} before you buy.',
  },
  fixes: {
    showAllOfCount: 'Show all {{amount}}-film plans',
    shorterBreak: 'Use a {{amount}} min break',
    allDay: 'Search all day',
    showSoldOut: 'Include sold-out showings',
    anyCount: 'Any number of films',
    moreFilms: 'Allow up to {{amount}} films',
    dayPassOff: 'Turn off the day pass filter',
    unmark: 'Unmark {{film}}',
    unmarkAbsent: 'Unmark must-sees that are not showing',
  },
};

export const ko: typeof en = {
  details: {
    title: '상세 설정',
    maxFilms: '최대 관람 편수',
    upTo: '최대 {{films}}편',
    fewerFilms: '편수 줄이기',
    moreFilms: '편수 늘리기',
    dayPass: '프리패스',
    dayPassOnly: '원데이 프리패스 회차만',
    dayPassNote: '프리패스 적용 여부는 추정이에요. 구매 전에 {{chain}}에서 꼭 확인해 주세요.',
  },
  fixes: {
    showAllOfCount: '{{amount}}편 일정 모두 보기',
    shorterBreak: '휴식을 {{amount}}분으로 줄이기',
    allDay: '하루 종일로 넓히기',
    showSoldOut: '매진 회차 포함하기',
    anyCount: '편수 상관없이 보기',
    moreFilms: '최대 {{amount}}편으로 늘리기',
    dayPassOff: '프리패스 조건 끄기',
    unmark: '‘{{film}}’ 선택 해제',
    unmarkAbsent: '상영하지 않는 영화 선택 해제',
  },
};
