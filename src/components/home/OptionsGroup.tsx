import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { homeLimitsAtom } from '@/atoms/planning/limits';
import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { joinFacts } from '@/utils/wording';

import { Box } from '../elements/Box';
import { BreakStepper } from '../forms/BreakStepper';
import { Group } from '../forms/Group';
import { Row } from '../forms/Row';
import { SwitchRow } from '../forms/SwitchRow';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

type OptionsGroupProps = { onOpenDetails: () => void };

export function OptionsGroup({ onOpenDetails }: OptionsGroupProps): ReactElement {
  const wording = useWording();
  const [state, updateState] = useAtom(plannerStateAtom);
  const limits = useAtomValue(homeLimitsAtom);

  const { t } = wording;

  return (
    <Group>
      <Row label={t('home.break')}>
        <BreakStepper />
      </Row>
      <SwitchRow
        label={t('home.leaveOutSoldOut')}
        isOn={state.excludeSoldOut}
        onChange={(excludeSoldOut) => updateState({ excludeSoldOut })}
      />
      <Row label={t('details.title')} onPress={onOpenDetails}>
        <Box className="max-w-full flex-row items-center gap-1">
          <AppText tone="secondary" className="shrink">
            {joinFacts(...limits.map(({ label }) => label && label(wording)))}
          </AppText>
          <Glyph name="chevron-forward" size={18} tone="secondary" />
        </Box>
      </Row>
    </Group>
  );
}
