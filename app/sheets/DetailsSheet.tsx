import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { stripDateAtom } from '@/atoms/planning/plannerState';
import { tuningAtom } from '@/atoms/planning/tuning';
import { DetailsForm } from '@/components/details/DetailsForm';
import { Group } from '@/components/forms/Group';
import { Row } from '@/components/forms/Row';
import { Sheet } from '@/components/layout/Sheet';
import { Glyph } from '@/components/text/Glyph';
import { usePlanCount } from '@/hooks/usePlanCount';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

export function DetailsSheet({ navigation, route }: ScreenProps<'Details'>): ReactElement {
  const { t } = useWording();
  const tuning = useAtomValue(tuningAtom);
  const stripDate = useAtomValue(stripDateAtom);
  const planCount = usePlanCount(tuning);

  // After midnight, Home shows today while the open results are still yesterday's.
  const isOverResults = route.params?.over === 'results';
  const subtitle = isOverResults || stripDate === tuning.date ? planCount : null;

  return (
    <Sheet title={t('details.title')} subtitle={subtitle ?? undefined} isSubtitleLive>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <DetailsForm />
        {isOverResults && (
          <Group>
            <Row
              label={t('films.title')}
              note={t('details.filmsNote')}
              onPress={() => navigation.replace('Films')}
            >
              <Glyph name="chevron-forward" size={18} tone="secondary" />
            </Row>
          </Group>
        )}
      </ScrollView>
    </Sheet>
  );
}
