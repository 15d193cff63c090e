type SampleFilm = {
  title: string;
  titleEn: string;
  runtimeMin: number;

  /** How a foreign film is shown. A Korean film has none. */
  versions?: readonly ('자막' | '더빙')[];
};

/** All invented, most popular first. A film's place in the list is its id. */
export const SAMPLE_FILMS: readonly SampleFilm[] = [
  { title: '궤도의 끝', titleEn: 'Edge of Orbit', runtimeMin: 142, versions: ['자막'] },
  { title: '한밤의 세탁소', titleEn: 'Midnight Laundry', runtimeMin: 108 },
  {
    title: '극장판 구름 고양이 모모: 사라진 일곱 번째 계절과 별빛 도서관의 비밀',
    titleEn: 'Momo the Cloud Cat: The Lost Seventh Season and the Secret of the Starlight Library',
    runtimeMin: 94,
    versions: ['더빙', '자막'],
  },
  { title: '마지막 환승', titleEn: 'The Last Transfer', runtimeMin: 121 },
  { title: '유리 사막', titleEn: 'Glass Desert', runtimeMin: 133, versions: ['자막'] },
  { title: '여름, 우체국', titleEn: 'Post Office Summer', runtimeMin: 99 },
  { title: '도둑맞은 월요일', titleEn: 'The Stolen Monday', runtimeMin: 112 },
  {
    title: '우리가 그 겨울 바닷가 민박집에서 끝내 하지 못한 이야기들',
    titleEn: 'All the Things We Never Said at the Seaside Inn That Winter',
    runtimeMin: 117,
  },
  { title: '심해 9호', titleEn: 'Deep Nine', runtimeMin: 104, versions: ['자막'] },
  { title: '꼬마 등대지기', titleEn: 'The Little Lamp Keeper', runtimeMin: 82, versions: ['더빙'] },
  { title: '틈', titleEn: 'The Gap', runtimeMin: 91 },
  { title: '북쪽 왕국 연대기', titleEn: 'Annals of the North', runtimeMin: 168, versions: ['자막'] },
  { title: '할머니의 레시피 노트', titleEn: 'Grandma’s Recipe Notebook', runtimeMin: 87 },
  { title: '새벽 네 시의 재즈', titleEn: 'Jazz at Four', runtimeMin: 102, versions: ['자막'] },
];
