import { type Sort, SORTS } from '@cinema/planner';
import { type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { useWording } from '@/hooks/useWording';
import { MARGIN } from '@/lib/layout';

import { Chip } from '../../buttons/Chip';
import { acceptPress } from '../../buttons/presses';
import { Box } from '../../elements/Box';
import { Group } from '../../forms/Group';
import { Row } from '../../forms/Row';
import { ColorScope } from '../../layout/ColorScope';
import { Glyph } from '../../text/Glyph';

const MENU_WIDTH = 224;

type SortMenuProps = { sort: Sort; className?: string; onChange: (sort: Sort) => void };

export function SortMenu({ sort, className, onChange }: SortMenuProps): ReactElement {
  const { t } = useWording();
  const window = useWindowDimensions();
  const textScale = useTextScale();
  const chip = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [corner, setCorner] = useState({ left: MARGIN, top: window.height / 5 });

  const name = t(`results.sorts.${sort}`);
  const room = {
    width: MENU_WIDTH * textScale,
    maxWidth: window.width - corner.left - MARGIN,
    maxHeight: window.height - corner.top - MARGIN,
  };

  function handleOpen(): void {
    chip.current?.measureInWindow((left, top, _width, height) => setCorner({ left, top: top + height }));
    setIsOpen(true);
  }

  function handleChoose(option: Sort): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <View ref={chip} collapsable={false} className={className}>
        <Chip
          label={name}
          aria-label={t('results.sortBy', { sort: name })}
          aria-expanded={isOpen}
          leading={<Glyph name="swap-vertical" size={16} />}
          onPress={handleOpen}
        />
      </View>
      {isOpen && (
        <Modal
          transparent
          aria-label={t('results.sortBy', { sort: name })}
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => setIsOpen(false)}
        >
          <ColorScope>
            <ScrollView
              className="absolute z-10 rounded-group border-[0.5px] border-divider"
              style={[corner, room]}
            >
              <Box role="radiogroup">
                <Group>
                  {SORTS.map((option) => (
                    <Row
                      key={option}
                      role="radio"
                      aria-checked={option === sort}
                      label={t(`results.sorts.${option}`)}
                      onPress={() => handleChoose(option)}
                    >
                      {option === sort && <Glyph name="checkmark" tone="accent" />}
                    </Row>
                  ))}
                </Group>
              </Box>
            </ScrollView>
            <Pressable
              role="button"
              aria-label={t('common.close')}
              className="absolute inset-0 bg-shade"
              onPress={(event) => acceptPress(event) && setIsOpen(false)}
            />
          </ColorScope>
        </Modal>
      )}
    </>
  );
}
