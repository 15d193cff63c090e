export const en = {
  films: {
    title: 'Films of the day',
    savedPerChain: 'Marks apply at every {{chain}} branch',
    showings_one: '{{count}} showing',
    showings_other: '{{count}} showings',
    modes: { neutral: 'Any', must: 'Must see', exclude: 'Exclude' },
    showing: 'Showing on this day',
    notShowing: 'Marked, but not showing here on this day',
    none: 'No films are listed for this day.',
    clearAll: 'Clear all',
    apply: 'Apply',
  },
};

export const ko: typeof en = {
  films: {
    title: '이날의 영화',
    savedPerChain: '{{chain}} 모든 지점에 적용돼요',
    showings_one: '{{count}}회 상영',
    showings_other: '{{count}}회 상영',
    modes: { neutral: '상관없음', must: '꼭 보기', exclude: '제외' },
    showing: '상영 중인 영화',
    notShowing: '선택했지만 이날 상영하지 않는 영화',
    none: '이날 상영하는 영화가 없어요.',
    clearAll: '모두 해제',
    apply: '적용',
  },
};
