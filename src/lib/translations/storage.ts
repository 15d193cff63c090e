export const en = {
  storage: {
    writeFailed: 'Could not save on this device. Free up some space and try again.',
    restored: 'A damaged file ({{topic}}) was kept aside and restored from its second copy.',
    damaged: 'A file ({{topic}}) could not be read. It was kept aside, not deleted.',
    newer: 'A file ({{topic}}) comes from a newer version of the app. It was kept aside, not deleted.',
    topics: {
      settings: 'settings',
      favourites: 'my cinemas',
      filmMarks: 'film marks',
      pins: 'pinned showings',
      archive: 'saved plans',
      calendar: 'calendar history',
      cache: 'cache',
    },
  },
};

export const ko: typeof en = {
  storage: {
    writeFailed: '기기에 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
    restored: '{{topic}} 파일이 손상되어 따로 보관하고 사본으로 복구했어요.',
    damaged: '{{topic}} 파일을 읽지 못했어요. 삭제하지 않고 따로 보관했어요.',
    newer: '{{topic}} 파일은 더 최신 버전의 앱에서 만든 파일이에요. 삭제하지 않고 따로 보관했어요.',
    topics: {
      settings: '설정',
      favourites: '자주 가는 극장',
      filmMarks: '영화 선택',
      pins: '고정한 회차',
      archive: '보관함',
      calendar: '캘린더 기록',
      cache: '캐시',
    },
  },
};
