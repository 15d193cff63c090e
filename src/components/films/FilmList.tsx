import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { filmsOfDayAtom } from '@/atoms/planning/searchDay';
import type { FilmDraft } from '@/hooks/useFilmDraft';
import { useWording } from '@/hooks/useWording';
import type { FilmOfDay } from '@/utils/snapshots/films';
import { listAbsentFilms } from '@/utils/tuning/absentFilms';
import { hasEnoughMustSees } from '@/utils/tuning/rules/filmRules';
import type { SearchDay } from '@/utils/tuning/searchDay';

import { Box } from '../elements/Box';
import { EmptyState } from '../feedback/EmptyState';
import { Group } from '../forms/Group';
import { Row } from '../forms/Row';
import { SwitchRow } from '../forms/SwitchRow';
import { GroupedList } from '../layout/GroupedList';
import { Glyph } from '../text/Glyph';
import { FilmRow } from './FilmRow';

/** The row that unfolds old marks. */
const OTHERS = 'others';

type Item = FilmOfDay | typeof OTHERS;
type FilmListProps = { day: SearchDay; draft: FilmDraft };

function getKey(item: Item): string {
  return item === OTHERS ? item : `film ${item.filmId}`;
}

export function FilmList({ day, draft }: FilmListProps): ReactElement {
  const { t } = useWording();
  const films = useAtomValue(filmsOfDayAtom);
  const [unfolded, setUnfolded] = useState<string[]>([]);

  // From the choices as they were, so that a row stays when its mark is taken off.
  const { mustSees, others } = listAbsentFilms(draft.original, day);

  // A must-see that is not showing empties the results, so it comes first.
  const groups = [
    { title: t(day.isWhole ? 'films.notShowing' : 'films.notRead'), items: mustSees },
    { title: t('films.showing'), items: films },
    {
      title: t('films.others'),
      items: others.length > 0 ? [OTHERS, ...(unfolded.includes(OTHERS) ? others : [])] : [],
    },
  ] satisfies { title: string; items: Item[] }[];

  function handleFold(key: string): void {
    setUnfolded((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]));
  }

  function renderItem(item: Item): ReactElement {
    const key = getKey(item);
    const isUnfolded = unfolded.includes(key);
    return item === OTHERS ? (
      <Row
        label={t('films.otherCount', { count: others.length })}
        aria-expanded={isUnfolded}
        onPress={() => handleFold(key)}
      >
        <Glyph name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Row>
    ) : (
      <FilmRow film={item} day={day} draft={draft} isUnfolded={isUnfolded} onFold={() => handleFold(key)} />
    );
  }

  return (
    <GroupedList<Item>
      groups={groups.filter(({ items }) => items.length > 0)}
      getKey={getKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <Box className="pt-2">
          <Group>
            <SwitchRow
              label={t('rules.onlyMustSees.label')}
              note={t(hasEnoughMustSees(draft.tuning, day) ? 'films.onlyNote' : 'films.onlyNeedsTwo')}
              isOn={draft.tuning.onlyMustSees}
              onChange={draft.setOnlyMustSees}
            />
          </Group>
        </Box>
      }
      ListEmptyComponent={<EmptyState glyph="film-outline" message={t('films.none')} />}
    />
  );
}
