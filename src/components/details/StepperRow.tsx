import type { ComponentProps, ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';

import { Row } from '../forms/Row';
import { Stepper } from '../forms/Stepper';

type StepperRowProps = Omit<ComponentProps<typeof Stepper>, 'labels'> & {
  name: 'mealLength' | 'seats' | 'maxFilms';
};

export function StepperRow({ name, ...props }: StepperRowProps): ReactElement {
  const labels = useWording().t(`details.${name}`, { returnObjects: true });

  return (
    <Row label={labels.group}>
      <Stepper labels={labels} {...props} />
    </Row>
  );
}
