import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MarkMode } from '@/hooks/useMarkDraft';
import { useTextScale } from '@/hooks/useTextScale';
import { useWording } from '@/hooks/useWording';
import type { Film } from '@/lib/models';
import type { FilmOfDay } from '@/utils/snapshots/films';
import { joinFacts } from '@/utils/wording';

import { Segments } from '../forms/Segments';
import { AppText } from '../text/AppText';

const MODES = ['neutral', 'must', 'exclude'] as const;

type FilmMarkRowProps = {
  film: Film | FilmOfDay;
  mode: MarkMode;
  onChange: (film: Film, mode: MarkMode) => void;
};

export function FilmMarkRow({ film, mode, onChange }: FilmMarkRowProps): ReactElement {
  const wording = useWording();
  const textScale = useTextScale();
  const { t } = wording;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 px-4 pb-1.5 pt-2.5">
      <View className="shrink grow-[9]" style={{ flexBasis: 272 * textScale }}>
        <AppText
          tone={mode === 'exclude' ? 'secondary' : 'label'}
          className={`font-semibold ${mode === 'exclude' ? 'line-through' : 'no-underline'}`}
        >
          {wording.title(film)}
        </AppText>
        {'formats' in film && (
          <AppText variant="note" tone="secondary">
            {joinFacts(
              t('films.showings', { count: film.showingCount }),
              film.formats.map(wording.format).join(', '),
            )}
          </AppText>
        )}
      </View>
      <Segments
        label={wording.title(film)}
        options={MODES}
        value={mode}
        getLabel={(option) => t(`films.modes.${option}`)}
        className="shrink grow"
        onChange={(next) => onChange(film, next)}
      />
    </View>
  );
}
