export const en = {
  archive: {
    count: '{{saved}} of {{limit}} plans',
    empty: 'Save plans from results.',
    past: 'Past',
    saved: 'Saved to the archive.',
    alreadySaved: 'Already saved.',
    full: 'The archive holds {{limit}} plans. Delete one first.',
    savedAt: 'Saved at {{time}}. Times and seats may have changed.',
    delete: 'Delete',
    deleted: 'Plan deleted.',
    gone: 'This plan is no longer in the archive.',
    choose: 'Choose to compare: {{plan}}',
    chooseHint: 'Tick 2 or 3 to compare',
    compare: 'Compare',
    compareChosen: 'Compare {{plans}} plans',
  },
};

export const ko: typeof en = {
  archive: {
    count: '일정 {{saved}}/{{limit}}개',
    empty: '결과 화면에서 일정을 저장해 보세요.',
    past: '지난 일정',
    saved: '보관함에 저장했어요.',
    alreadySaved: '이미 저장한 일정이에요.',
    full: '보관함에는 {{limit}}개까지 저장할 수 있어요. 먼저 하나를 삭제해 주세요.',
    savedAt: '{{time}}에 저장했어요. 시간과 좌석이 바뀌었을 수 있어요.',
    delete: '삭제',
    deleted: '일정을 삭제했어요.',
    gone: '보관함에 없는 일정이에요.',
    choose: '비교할 일정으로 선택: {{plan}}',
    chooseHint: '2~3개를 골라 비교하기',
    compare: '비교',
    compareChosen: '일정 {{plans}}개 비교',
  },
};
