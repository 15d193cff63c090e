export const en = {
  snapshot: {
    refresh: 'Refresh',
    fetched: 'fetched\u00a0{{time}}',
    loading: 'Loading {{chain}} showtimes…',
    stale: 'Stale: fetched {{time}}. Times and seats may have changed.',
    partial: 'Some {{chain}} showings could not be read, so plans may be missing.',
  },
  failures: {
    unreachable: '{{chain}} showtimes could not be loaded. Check your connection and try again.',
    refused: '{{chain}} is not giving out showtimes right now. Try again in a moment.',
    unreadable: 'The showtimes that {{chain}} sent could not be read.',
  },
};

export const ko: typeof en = {
  snapshot: {
    refresh: '새로고침',
    fetched: '{{time}} 기준',
    loading: '{{chain}} 상영시간표를 불러오는 중…',
    stale: '{{time}} 기준의 지난 정보예요. 시간과 좌석이 바뀌었을 수 있어요.',
    partial: '{{chain}} 회차 일부를 읽지 못해 빠진 일정이 있을 수 있어요.',
  },
  failures: {
    unreachable: '{{chain}} 상영시간표를 불러오지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    refused: '지금은 {{chain}}에서 상영시간표를 받을 수 없어요. 잠시 후 다시 시도해 주세요.',
    unreadable: '{{chain}}에서 받은 상영시간표를 읽지 못했어요.',
  },
};
