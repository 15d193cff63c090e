export const en = {
  snapshot: {
    refresh: 'Refresh',
    fetched: 'fetched\u00a0{{time}}',
    loading: 'Loading {{chain}} showtimes…',
    stale: 'Stale: fetched {{time}}. Times and seats may have changed.',
    partial: 'Some {{chain}} showings could not be read, so plans may be missing.',
    unconfirmed_one: '{{count}} showing from an earlier fetch is unconfirmed, and its seats are unknown.',
    unconfirmed_other:
      '{{count}} showings from an earlier fetch are unconfirmed, and their seats are unknown.',
    otherCinema: 'Choose another cinema',
  },
  failures: {
    unreachable: '{{chain}} showtimes could not be loaded. Check your connection and try again.',
    refused: '{{chain}} is not giving out showtimes right now. Try again in a moment.',
    forbidden: '{{chain}} does not let this app read its showtimes. You can see them on its own site.',
    unlisted: 'This cinema is not on the {{chain}} list any more. It may have closed.',
    wrongClock: '{{chain}} showtimes could not be loaded. Check the date and time on this device.',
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
    unconfirmed_one: '전에 불러온 회차 {{count}}개는 상영 여부와 잔여석을 확인하지 못했어요.',
    unconfirmed_other: '전에 불러온 회차 {{count}}개는 상영 여부와 잔여석을 확인하지 못했어요.',
    otherCinema: '다른 극장 고르기',
  },
  failures: {
    unreachable: '{{chain}} 상영시간표를 불러오지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    refused: '지금은 {{chain}}에서 상영시간표를 받을 수 없어요. 잠시 후 다시 시도해 주세요.',
    forbidden:
      '{{chain}}에서 이 앱의 상영시간표 조회를 허용하지 않아요. 시간표는 공식 사이트에서 볼 수 있어요.',
    unlisted: '지금은 {{chain}} 극장 목록에 없는 극장이에요. 휴관했거나 문을 닫았을 수 있어요.',
    wrongClock: '{{chain}} 상영시간표를 불러오지 못했어요. 기기의 날짜와 시간을 확인해 주세요.',
    unreadable: '{{chain}}에서 받은 상영시간표를 읽지 못했어요.',
  },
};
