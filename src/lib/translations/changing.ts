export const en = {
  changing: {
    hint: 'Tap a film to pin or change it',
    othersStay_one: 'the other film stays',
    othersStay_other: 'the other {{count}} films stay',
    pin: 'Pin this showing',
    unpin: 'Unpin this showing',
    leaveOut: 'Leave it out of this plan',
    otherTimes: 'Other times',
    allTimes: 'Show all {{times}} times',
    otherFilms: 'Other films in its place',
    figureNote: 'The figure beside each choice is the change in waiting.',
    waiting: { more: '{{time}} more waiting', less: '{{time}} less waiting', same: 'the same waiting' },
    nothingFits: 'Nothing else fits in its place under your present rules.',
    nothingReadFits: 'Nothing else fits among the showings that could be read.',
    replaced: 'Plan changed.',
    leftOut: 'Film left out.',
  },
};

export const ko: typeof en = {
  changing: {
    hint: '영화를 눌러 고정하거나 바꿀 수 있어요',
    othersStay_one: '나머지 {{count}}편은 그대로예요',
    othersStay_other: '나머지 {{count}}편은 그대로예요',
    pin: '이 회차 고정하기',
    unpin: '이 회차 고정 해제하기',
    leaveOut: '이 일정에서 빼기',
    otherTimes: '다른 회차',
    allTimes: '회차 {{times}}개 모두 보기',
    otherFilms: '대신 볼 수 있는 영화',
    figureNote: '오른쪽 숫자만큼 대기 시간이 달라져요.',
    waiting: { more: '대기 {{time}} 늘어남', less: '대기 {{time}} 줄어듦', same: '대기 시간 같음' },
    nothingFits: '지금 조건으로는 대신 넣을 수 있는 회차가 없어요.',
    nothingReadFits: '불러온 회차 중에는 대신 넣을 수 있는 회차가 없어요.',
    replaced: '일정을 바꿨어요.',
    leftOut: '일정에서 뺐어요.',
  },
};
