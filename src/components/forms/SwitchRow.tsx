import type { ReactElement } from 'react';

import { Box } from '../elements/Box';
import { Row } from './Row';

type SwitchRowProps = { label: string; note?: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so the toggle is only its picture. */
export function SwitchRow({ label, note, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row label={label} note={note} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Box
        className={`my-2 w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-accent' : 'items-start bg-divider'}`}
      >
        <Box className="size-6 rounded-full bg-white" />
      </Box>
    </Row>
  );
}
