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
    plans_one: '{{count}} plan',
    plans_other: '{{count}} plans',
    manyPlans: '{{count}}+ plans',
    mustSeesHeld: 'The first holds {{held}} of your {{wanted}} must-sees.',
    mayChange: 'Times and seats may change.',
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
    capped: '상위 일정 {{limit}}개.',
    plans_one: '일정 {{count}}개',
    plans_other: '일정 {{count}}개',
    manyPlans: '일정 {{count}}+개',
    mustSeesHeld: '첫 일정에 꼭 볼 영화 {{wanted}}편 중 {{held}}편이 들어가요.',
    mayChange: '시간과 좌석은 바뀔 수 있어요.',
    noRoom: '한 편 더 볼 수 있는 일정은 숨겼어요.',
    mayHaveRoom: '한 편 더 볼 수 있는 일정도 보여요.',
  },
};
