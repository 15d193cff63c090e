export const en = {
  empty: {
    noFit: 'No sequences fit. Try a shorter break or wider time range.',
    unpublished: '{{chain}} has not published showtimes for this date yet.',
    dayOver: 'Too few showings are left on this day for two films in a row.',
    dayPassed: 'This day has passed.',
    rangeOver: 'The chosen time range has already passed.',
    absent: 'Marked as must-see, but not showing here on this day: {{films}}',
    overlap: 'These must-see films overlap and cannot all fit: {{films}}',
    noShowing: 'This must-see film has no showing left here that fits your settings: {{films}}',
    tooMany: 'A plan holds up to {{limit}} films, and these are all must-sees: {{films}}',
    planToday: 'Plan today',
    planTomorrow: 'Plan tomorrow',
    otherDate: 'Choose another date',
  },
};

export const ko: typeof en = {
  empty: {
    noFit: '조건에 맞는 일정이 없어요. 휴식을 줄이거나 시간대를 넓혀 보세요.',
    unpublished: '이 날짜의 {{chain}} 상영시간표가 아직 나오지 않았어요.',
    dayOver: '이날 남은 회차로는 두 편을 이어 볼 수 없어요.',
    dayPassed: '이미 지난 날짜예요.',
    rangeOver: '선택한 시간대가 이미 지났어요.',
    absent: '꼭 볼 영화 중 이날 이 극장에서 상영하지 않는 영화가 있어요: {{films}}',
    overlap: '꼭 볼 영화의 시간이 겹쳐 모두 볼 수는 없어요: {{films}}',
    noShowing: '꼭 볼 영화 중 조건에 맞는 회차가 남지 않은 영화가 있어요: {{films}}',
    tooMany: '한 일정은 최대 {{limit}}편인데 꼭 볼 영화가 더 많아요: {{films}}',
    planToday: '오늘 일정 짜기',
    planTomorrow: '내일 일정 짜기',
    otherDate: '다른 날짜 고르기',
  },
};
