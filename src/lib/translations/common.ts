export const en = {
  appName: 'Cinema Schedule Planner',
  tabs: { plan: 'Plan', archive: 'Archive', settings: 'Settings' },
  common: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    undo: 'Undo',
    all: 'All',
    ad: 'Ad',
    sample: 'Sample',
    sampleNotice: 'Sample timetable: these showings are invented.',
    minutes: '{{minutes}}\u00a0min',
    chainSite: 'Open the {{chain}} site',
  },
  crash: { message: 'Something went wrong. Your saved plans are safe.', restart: 'Back to the planner' },
};

export const ko: typeof en = {
  appName: '영화 연속 관람 플래너',
  tabs: { plan: '일정', archive: '보관함', settings: '설정' },
  common: {
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    retry: '다시 시도',
    undo: '실행 취소',
    all: '전체',
    ad: '광고',
    sample: '샘플',
    sampleNotice: '샘플 시간표예요. 실제 상영 정보가 아니에요.',
    minutes: '{{minutes}}분',
    chainSite: '{{chain}} 사이트 열기',
  },
  crash: { message: '문제가 생겼어요. 저장한 일정은 그대로 있어요.', restart: '처음 화면으로' },
};
