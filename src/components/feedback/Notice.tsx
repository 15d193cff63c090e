import type { ReactElement, ReactNode } from 'react';

import { Box } from '../elements/Box';
import { Glyph } from '../text/Glyph';
import { LiveText } from '../text/LiveText';

type NoticeProps = { message: string; isWarning?: boolean; children?: ReactNode };

export function Notice({ message, isWarning, children }: NoticeProps): ReactElement {
  return (
    <Box role={isWarning ? 'alert' : undefined} className="gap-2 rounded-group bg-card px-3 py-2.5">
      <Box className="flex-row gap-2">
        <Glyph
          name={isWarning ? 'alert-circle' : 'information-circle-outline'}
          size={18}
          tone={isWarning ? 'warning' : 'secondary'}
        />
        <LiveText variant="note" className="flex-1">
          {message}
        </LiveText>
      </Box>
      {children && <Box className="flex-row flex-wrap items-center gap-2">{children}</Box>}
    </Box>
  );
}
