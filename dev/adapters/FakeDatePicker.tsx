import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/adapters/datePicker/DatePicker';
import { TextField } from '@/components/ui';
import { isIsoDate } from '@/domain/taiwanTime';

/** Selects a typed ISO date, in place of the native calendar. */
export function FakeDatePicker({ date, maximumDate, onSelect }: DatePickerProps): ReactElement {
  const { t } = useTranslation();

  function handleChangeText(text: string): void {
    if (isIsoDate(text) && text <= maximumDate) {
      onSelect(text);
    }
  }

  return (
    <TextField
      testID="date-picker"
      label={t('common.chooseDate')}
      placeholder={date}
      isCode
      autoFocus
      onChangeText={handleChangeText}
    />
  );
}
