import type { ComponentType } from 'react';

import type { Language } from '@/domain/language';

/** All dates are ISO dates. */
export interface DatePickerProps {
  date: string;
  maximumDate: string;
  language: Language;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Open while mounted: a dialog on Android, an inline calendar on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;
