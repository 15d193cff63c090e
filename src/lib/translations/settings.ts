export const en = {
  settings: {
    language: 'Language',
    languages: { ko: '한국어', en: 'English' },
    noCinemas: 'Star a cinema in search to keep it here.',
    moveUp: 'Move {{cinema}} up',
    moveDown: 'Move {{cinema}} down',
    remove: 'Remove {{cinema}}',
    removed: 'Removed from my cinemas.',
    storage: 'Storage',
    clearCache: 'Clear cache',
    cacheNote: 'Removes downloaded showtimes and the cinema list. Saved plans and my cinemas stay.',
    cacheCleared: 'Cache cleared.',
    ads: 'Ads',
    consentStatus: 'Ad consent',
    adConsent: 'Allow personalised ads',
    consents: { unknown: 'Not asked', granted: 'Allowed', denied: 'Not allowed' },
    about: 'About',
    version: 'Version {{version}}',
    unofficial:
      'This is an unofficial tool, not connected with CGV, Lotte Cinema or Megabox. Schedules and seats can change after fetching, and fetching can be limited. Book, pay and make final checks with the cinema.',
  },
};

export const ko: typeof en = {
  settings: {
    language: '언어',
    languages: { ko: '한국어', en: 'English' },
    noCinemas: '극장 검색에서 별을 누르면 여기에 추가돼요.',
    moveUp: '{{cinema}} 위로 이동',
    moveDown: '{{cinema}} 아래로 이동',
    remove: '{{cinema}} 삭제',
    removed: '자주 가는 극장에서 삭제했어요.',
    storage: '저장 공간',
    clearCache: '캐시 삭제',
    cacheNote: '내려받은 상영시간표와 극장 목록만 지워요. 저장한 일정과 자주 가는 극장은 그대로예요.',
    cacheCleared: '캐시를 삭제했어요.',
    ads: '광고',
    consentStatus: '광고 동의',
    adConsent: '맞춤 광고 허용',
    consents: { unknown: '선택 안 함', granted: '허용함', denied: '허용 안 함' },
    about: '앱 정보',
    version: '버전 {{version}}',
    unofficial:
      'CGV, 롯데시네마, 메가박스와 관계없는 비공식 앱이에요. 조회한 뒤에 상영 시간과 좌석이 바뀔 수 있고, 조회가 제한될 수도 있어요. 예매와 결제, 최종 확인은 각 극장에서 해 주세요.',
  },
};
