import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { limitsAtom } from '@/atoms/planning/limits';
import { offersAtom } from '@/atoms/planning/results';
import { tuningAtom } from '@/atoms/planning/tuning';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import { MARGIN } from '@/lib/layout';

import { Chip } from '../../buttons/Chip';
import { Glyph } from '../../text/Glyph';

type RuleLineProps = { onOpenDetails: () => void };

/** Details, what the best plan suggests, and a removable chip for each rule in force. */
export function RuleLine({ onOpenDetails }: RuleLineProps): ReactElement {
  const wording = useWording();
  const { isWide } = useWindowShape();
  const { width } = useWindowDimensions();
  const [tuning, retune] = useAtom(tuningAtom);
  const limits = useAtomValue(limitsAtom);
  const offers = useAtomValue(offersAtom);

  const { t } = wording;

  // A pin shapes the plans most, so it must not be the chip that scrolls out of view.
  const pinsFirst = limits.slice().sort((a, b) => Number(b.rule === 'pins') - Number(a.rule === 'pins'));

  return (
    <ScrollView
      role="group"
      aria-label={t('rules.line')}
      horizontal={!isWide}
      scrollEnabled={!isWide}
      persistentScrollbar={!isWide}
      className={`grow-0 ${isWide ? 'mx-0' : '-mx-4'}`}
      contentContainerClassName={`gap-x-1.5 ${isWide ? 'px-0' : 'px-4'}`}
    >
      <Chip
        label={t('details.title')}
        leading={<Glyph name="options-outline" size={16} />}
        onPress={onOpenDetails}
      />
      {offers.map(({ label, apply }) => (
        <Chip
          key={label(wording)}
          label={label(wording)}
          leading={<Glyph name="add" size={16} tone="accent" />}
          onPress={() => retune(apply(tuning))}
        />
      ))}
      {pinsFirst.map(
        ({ label, clear }) =>
          label &&
          clear && (
            <Chip
              key={label(wording)}
              isOn
              isOneLine={!isWide}
              label={label(wording)}
              aria-label={t('rules.remove', { rule: label(wording) })}
              trailing={<Glyph name="close" size={16} tone="accent" />}
              style={{ maxWidth: width - 2 * MARGIN }}
              onPress={() => retune(clear(tuning))}
            />
          ),
      )}
    </ScrollView>
  );
}
