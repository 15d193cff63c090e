const KOREAN_MONTHS = '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월';

export const en = {
  dates: {
    weekdays: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    shortWeekdays: 'Mon Tue Wed Thu Fri Sat Sun',
    months: 'January February March April May June July August September October November December',
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    weekday: '{{weekday}}',
    shortWeekday: '{{shortWeekday}}',
    long: '{{weekday}} {{day}} {{month}}',
    short: '{{shortWeekday}} {{day}} {{shortMonth}}',
    full: '{{weekday}} {{day}} {{month}} {{year}}',
    today: 'Today',
    midnightHour: '12',
  },
};

export const ko: typeof en = {
  dates: {
    weekdays: '월요일 화요일 수요일 목요일 금요일 토요일 일요일',
    shortWeekdays: '월 화 수 목 금 토 일',
    months: KOREAN_MONTHS,
    shortMonths: KOREAN_MONTHS,
    weekday: '{{weekday}}',
    shortWeekday: '{{shortWeekday}}',
    long: '{{month}} {{day}}일 {{weekday}}',
    short: '{{shortMonth}} {{day}}일({{shortWeekday}})',
    full: '{{year}}년 {{month}} {{day}}일 {{weekday}}',
    today: '오늘',
    midnightHour: '0',
  },
};
