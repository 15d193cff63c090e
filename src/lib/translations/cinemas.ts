export const en = {
  chainBadges: { A: 'CGV', B: 'Lotte', C: 'Megabox' },
  search: {
    title: 'Search cinemas',
    starHint: 'Star a cinema to keep it on Home',
    field: 'Cinema or region',
    chain: 'Chain',
    myCinemas: 'My cinemas',
    star: '{{cinema}} in my cinemas',
    loading: 'Loading cinemas…',
    matches: 'Best matches',
    noMatch: 'No cinema matches. Try part of its name or another chain.',
    unavailable: 'The cinema list could not be loaded. Check your connection and try again.',
    missing: 'Missing from the list: {{chains}}. Their cinemas could not be loaded.',
    incomplete: 'The list could not be read in full for {{chains}}. Cinemas already known are kept.',
    forbidden: 'This app is not allowed to read the cinemas of {{chains}}.',
    full: 'My cinemas holds {{limit}}. Remove one first.',
  },
};

export const ko: typeof en = {
  chainBadges: { A: 'CGV', B: '롯데', C: '메가박스' },
  search: {
    title: '극장 검색',
    starHint: '별을 누르면 홈에서 바로 고를 수 있어요',
    field: '극장 이름·지역·초성',
    chain: '극장 브랜드',
    myCinemas: '자주 가는 극장',
    star: '{{cinema}} 자주 가는 극장에 등록',
    loading: '극장 목록을 불러오는 중…',
    matches: '검색 결과',
    noMatch: '일치하는 극장이 없어요. 이름 일부만 입력하거나 다른 브랜드를 골라 보세요.',
    unavailable: '극장 목록을 불러오지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    missing: '{{chains}} 극장은 불러오지 못해 목록에 없어요.',
    incomplete: '{{chains}} 극장 목록을 다 불러오지 못했어요. 전에 불러온 극장은 그대로 있어요.',
    forbidden: '{{chains}}에서 이 앱의 극장 목록 조회를 허용하지 않아요.',
    full: '자주 가는 극장은 {{limit}}곳까지 등록할 수 있어요. 먼저 한 곳을 삭제해 주세요.',
  },
};
