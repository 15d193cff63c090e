import { DAY_PASS_CHAIN } from '@cinema/showtimes';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { Group } from '@/components/forms/Group';
import { Row } from '@/components/forms/Row';
import { Stepper } from '@/components/forms/Stepper';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Sheet } from '@/components/layout/Sheet';
import { useWording } from '@/hooks/useWording';
import { offersDayPass } from '@/utils/tuning/query';

export function DetailsSheet(): ReactElement {
  const wording = useWording();
  const [state, updateState] = useAtom(plannerStateAtom);

  const { t } = wording;

  return (
    <Sheet title={t('details.title')}>
      <ScrollView contentContainerClassName="gap-4 p-4">
        <Group>
          <Row label={t('details.maxFilms')}>
            <Stepper
              value={state.maxFilms}
              choices={[2, 3, 4, 5, 6]}
              text={String(state.maxFilms)}
              labels={{
                group: t('details.maxFilms'),
                less: t('details.fewerFilms'),
                more: t('details.moreFilms'),
              }}
              onChange={(maxFilms) => updateState({ maxFilms })}
            />
          </Row>
        </Group>
        {offersDayPass(state) && (
          <Group note={t('details.dayPassNote', { chain: wording.chain(DAY_PASS_CHAIN) })}>
            <SwitchRow
              label={t('details.dayPassOnly')}
              isOn={state.dayPassOnly}
              onChange={(dayPassOnly) => updateState({ dayPassOnly })}
            />
          </Group>
        )}
      </ScrollView>
    </Sheet>
  );
}
