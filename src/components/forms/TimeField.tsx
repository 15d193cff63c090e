import { DAY_MINUTES, formatMinutes, MINUTE_MS } from '@cinema/showtimes';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import type { TimeRange } from '@/lib/models';
import { fromClockFace } from '@/utils/tuning/timeRange';

import { AppText } from '../text/AppText';
import { Row } from './Row';

// Any day will do: the picker runs in UTC, so the device's zone cannot shift the time.
const PICKER_DAY = Date.UTC(2027, 0, 1);

export type TimeFieldProps = {
  label: string;
  end: keyof TimeRange;
  minutes: number;
  onChange: (minutes: number) => void;
};

export function TimeField({ label, end, minutes, onChange }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(_event: unknown, time: Date): void {
    // Android's dialog answers once; iOS's wheel stays open.
    if (Platform.OS === 'android') setIsOpen(false);
    onChange(fromClockFace(end, time.getUTCHours() * 60 + time.getUTCMinutes()));
  }

  return (
    <>
      <Row label={label} onPress={() => setIsOpen(!isOpen)}>
        <AppText variant="value" tone="accent">
          {formatMinutes(minutes)}
        </AppText>
      </Row>
      {isOpen && (
        <DateTimePicker
          mode="time"
          display="spinner"
          is24Hour
          // iOS takes its clock style from the locale alone.
          locale="en-GB"
          timeZoneName="UTC"
          value={new Date(PICKER_DAY + (minutes % DAY_MINUTES) * MINUTE_MS)}
          onValueChange={handlePick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
