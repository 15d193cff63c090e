export const en = {
  rules: {
    line: 'Rules in force',
    remove: 'Remove: {{rule}}',
    showAllOfCount: 'Show all {{films}}-film plans',
    countFilter: {
      only2: '2-film plans only',
      only3: '3-film plans only',
      only4plus: 'Plans of 4 or more films only',
      lift: 'Any number of films',
    },
    maxFilms: { label: 'Up to {{films}} films', raise: 'Allow up to {{films}} films' },
    timeRange: { label: 'Starting {{range}}', lift: 'Search all day' },
    breakMin: { label: 'A {{minutes}} min break', shorten: 'Use a {{minutes}} min break' },
    finishBy: { label: 'By {{time}}', set: 'Finish by {{time}}', lift: 'Finish at any time' },
    meals: {
      length: '{{minutes}} min to eat',
      shorten: 'Eat in {{minutes}} min',
      skip: { lunch: 'Plan without lunch', dinner: 'Plan without dinner' },
    },
    excludeSoldOut: { label: 'No sold-out showings', lift: 'Include sold-out showings' },
    minSeats: { label: '{{seats}}+ seats', lower: 'Look for {{seats}} seats', lift: 'Any number of seats' },
    skipSpecialHalls: { label: 'No special halls', lift: 'Include special halls' },
    dayPassOnly: {
      label: 'Day pass',
      lift: 'Turn off the day pass filter',
      notice: 'Pass showings only. Confirm eligibility with {{chain}}.',
      unknown: 'Showings with unknown pass eligibility are left out. Confirm with {{chain}}.',
    },
    onlyMustSees: {
      label: 'Only my must-sees',
      set: 'Fit as many must-sees as possible',
      lift: 'Allow other films too',
    },
    marks: {
      must: 'Must see {{film}}',
      exclude: '{{film}} excluded',
      lift: 'Unmark {{film}}',
      liftAll: 'Unmark the {{films}} must-sees that are not listed',
    },
    versions: { lift: 'Any version of {{film}}' },
    pins: {
      lift: 'Unpin {{showing}}',
      withdrawn: 'No longer listed by {{chain}}, and so no longer pinned: {{showings}}.',
    },
  },
};

export const ko: typeof en = {
  rules: {
    line: '적용 중인 조건',
    remove: '조건 해제: {{rule}}',
    showAllOfCount: '{{films}}편 일정 모두 보기',
    countFilter: {
      only2: '2편 일정만',
      only3: '3편 일정만',
      only4plus: '4편 이상 일정만',
      lift: '편수 상관없이 보기',
    },
    maxFilms: { label: '최대 {{films}}편', raise: '최대 {{films}}편으로 늘리기' },
    timeRange: { label: '{{range}} 시작', lift: '하루 종일로 넓히기' },
    breakMin: { label: '휴식 {{minutes}}분', shorten: '휴식을 {{minutes}}분으로 줄이기' },
    finishBy: { label: '{{time}}까지', set: '{{time}}까지 끝내기', lift: '끝나는 시간 상관없이 보기' },
    meals: {
      length: '식사 {{minutes}}분',
      shorten: '식사를 {{minutes}}분으로 줄이기',
      skip: { lunch: '점심 시간 없이 짜기', dinner: '저녁 시간 없이 짜기' },
    },
    excludeSoldOut: { label: '매진 제외', lift: '매진 회차 포함하기' },
    minSeats: { label: '{{seats}}석 이상', lower: '{{seats}}석 이상으로 찾기', lift: '잔여석 상관없이 보기' },
    skipSpecialHalls: { label: '특별관 제외', lift: '특별관 포함하기' },
    dayPassOnly: {
      label: '프리패스',
      lift: '프리패스 조건 끄기',
      notice: '프리패스 회차만 보고 있어요. 적용 여부는 {{chain}}에서 확인해 주세요.',
      unknown: '프리패스 적용 여부를 알 수 없는 회차는 제외했어요. {{chain}}에서 확인해 주세요.',
    },
    onlyMustSees: { label: '꼭 볼 영화만', set: '꼭 볼 영화만 되는 만큼 보기', lift: '다른 영화도 포함하기' },
    marks: {
      must: '‘{{film}}’ 꼭 보기',
      exclude: '‘{{film}}’ 제외',
      lift: '‘{{film}}’ 선택 해제',
      liftAll: '시간표에 없는 {{films}}편 선택 해제',
    },
    versions: { lift: '‘{{film}}’ 상영 타입 상관없이 보기' },
    pins: {
      lift: '‘{{showing}}’ 고정 해제',
      withdrawn: '{{showings}} 회차가 {{chain}} 상영시간표에서 빠져 고정을 해제했어요.',
    },
  },
};
