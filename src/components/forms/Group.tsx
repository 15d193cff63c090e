import { Children, Fragment, type ReactElement, type ReactNode } from 'react';

import { Box } from '../elements/Box';
import { Divider } from '../layout/Divider';
import { SectionTitle } from '../layout/SectionTitle';
import { AppText } from '../text/AppText';

type GroupProps = { title?: string; note?: string; children: ReactNode };

/** Rows on a rounded card, with hairlines between them. */
export function Group({ title, note, children }: GroupProps): ReactElement {
  return (
    <Box>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Box className="overflow-hidden rounded-group bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Box>
      {note && (
        <AppText variant="note" tone="secondary" className="px-4 pt-2">
          {note}
        </AppText>
      )}
    </Box>
  );
}
