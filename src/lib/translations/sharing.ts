export const en = {
  sharing: {
    shareImage: 'Share image',
    copyText: 'Copy text',
    copied: 'Copied.',
    copyFailed: 'The text could not be copied.',
    shareFailed: 'The image could not be shared. Try again.',
    smallHours: '{{weekday}} {{start}}–{{end}} a.m.',
    endsInSmallHours: 'Ends {{weekday}} {{end}} a.m.',
  },
  calendar: {
    short: 'Calendar',
    add: 'Add to calendar',
    added: 'Added to your calendar.',
    addedTo: 'Added to your calendar: {{calendar}}',
    downloaded: 'Calendar file downloaded. Open it to add the films.',
    duplicate: 'You have already added this plan. Adding it again may give duplicate events.',
    addAgain: 'Add again',
    partDuplicate: 'You have already added {{showings}}. Adding all may give duplicate events.',
    addRest: 'Add only the rest',
    addAll: 'Add all',
    denied:
      'Calendar access is off, so no events were added. Allow it in settings to add one event per film.',
    openSettings: 'Open settings',
    unlisted:
      'This device’s calendars could not be read, so no events were added. Tap each film to save it in your calendar app.',
    formFailed: 'No calendar app could be opened.',
    noCalendar: 'This device has no calendar that can be written to. Set one up in your calendar app.',
    failed: 'The calendar refused an event, so none were added. Try again.',
    leftovers: 'Adding failed, and some events could not be taken back. Remove them in your calendar app.',
  },
};

export const ko: typeof en = {
  sharing: {
    shareImage: '이미지 공유',
    copyText: '텍스트 복사',
    copied: '복사했어요.',
    copyFailed: '복사하지 못했어요.',
    shareFailed: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
    smallHours: '{{weekday}} 새벽 {{start}}–{{end}}',
    endsInSmallHours: '{{weekday}} 새벽 {{end}} 종료',
  },
  calendar: {
    short: '캘린더',
    add: '캘린더에 추가',
    added: '캘린더에 추가했어요.',
    addedTo: '캘린더에 추가했어요: {{calendar}}',
    downloaded: '캘린더 파일을 내려받았어요. 파일을 열어 일정을 추가해 주세요.',
    duplicate: '이미 캘린더에 추가한 일정이에요. 다시 추가하면 중복될 수 있어요.',
    addAgain: '다시 추가',
    partDuplicate: '{{showings}} 회차는 이미 캘린더에 추가했어요. 모두 추가하면 중복될 수 있어요.',
    addRest: '나머지만 추가',
    addAll: '모두 추가',
    denied: '캘린더 접근이 꺼져 있어 추가하지 못했어요. 설정에서 허용하면 영화마다 일정을 하나씩 추가해요.',
    openSettings: '설정 열기',
    unlisted:
      '이 기기의 캘린더 목록을 읽지 못해 추가하지 못했어요. 영화를 하나씩 눌러 캘린더 앱에서 저장해 주세요.',
    formFailed: '캘린더 앱을 열지 못했어요.',
    noCalendar: '이 기기에는 일정을 추가할 수 있는 캘린더가 없어요. 캘린더 앱에서 먼저 만들어 주세요.',
    failed: '캘린더에 문제가 생겨 아무것도 추가하지 않았어요. 다시 시도해 주세요.',
    leftovers: '추가에 실패했고 일부 일정은 되돌리지 못했어요. 캘린더 앱에서 삭제해 주세요.',
  },
};
