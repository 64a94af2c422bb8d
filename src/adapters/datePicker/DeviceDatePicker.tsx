import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme';

import type { DatePickerProps } from './DatePicker';

/** The native picker works in the device's time zone, so dates cross it as local midnights. */
export function DeviceDatePicker({
  date,
  maximumDate,
  language,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  // Android reopens its dialog, and resets the selection, whenever a listener's identity changes.
  const handleValueChange = useCallback(
    (_event: unknown, value: Date) => onSelect(formatISO(value, { representation: 'date' })),
    [onSelect],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(date)}
      maximumDate={parseISO(maximumDate)}
      locale={`${language}-u-ca-gregory`}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
