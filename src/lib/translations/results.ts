export const en = {
  results: {
    sortBy: 'Sort: {{sort}}',
    sorts: {
      mostFilms: 'Most films',
      leastWait: 'Least waiting',
      earliestStart: 'Earliest start',
      earliestEnd: 'Earliest finish',
    },
    filmCount: 'Number of films',
    hideSoldOut: 'Hide sold out',
    films: 'Films',
    count_one: '{{count}} plan.',
    count_other: '{{count}} plans.',
    capped: 'The best {{limit}} plans.',
    mayChange: 'Times and seats may change.',
    passOnly: 'Pass showings only. Confirm eligibility with {{chain}}.',
    passUnknown: 'Showings with unknown pass eligibility are left out. Confirm with {{chain}}.',
    noRoom: 'These plans leave no room for another film.',
    mayHaveRoom: 'Includes plans with room for another film.',
  },
};

export const ko: typeof en = {
  results: {
    sortBy: '정렬: {{sort}}',
    sorts: {
      mostFilms: '편수 많은 순',
      leastWait: '대기 짧은 순',
      earliestStart: '시작 빠른 순',
      earliestEnd: '종료 빠른 순',
    },
    filmCount: '관람 편수',
    hideSoldOut: '매진 제외',
    films: '영화',
    count_one: '일정 {{count}}개.',
    count_other: '일정 {{count}}개.',
    capped: '상위 {{limit}}개 일정.',
    mayChange: '시간과 좌석은 바뀔 수 있어요.',
    passOnly: '프리패스 회차만 보고 있어요. 적용 여부는 {{chain}}에서 확인해 주세요.',
    passUnknown: '프리패스 적용 여부를 알 수 없는 회차는 제외했어요. {{chain}}에서 확인해 주세요.',
    noRoom: '뒤에 한 편을 더 볼 수 없는 일정만 보여요.',
    mayHaveRoom: '뒤에 한 편을 더 볼 수 있는 일정도 보여요.',
  },
};
