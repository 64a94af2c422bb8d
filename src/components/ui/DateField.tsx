import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useAdapters } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** All dates are ISO dates. */
interface DateFieldProps extends FieldProps {
  date: string | null;
  maximumDate: string;
  onChange(date: string | null): void;
}

export function DateField({
  date,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDateWithYear } = useFormatters();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = date ? formatDateWithYear(date) : t('common.chooseDate');

  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const selectDate = useCallback(
    (selectedDate: string) => {
      setIsPickerOpen(false);
      onChange(selectedDate);
    },
    [onChange],
  );

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <Field {...fieldProps} isFocused={isPickerOpen}>
        <Touchable
          aria-label={`${fieldProps.label}: ${dateText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          <Icon name="calendar-outline" size="small" color="accent" />
          <Text color={date ? 'text' : 'textMuted'}>{dateText}</Text>
        </Touchable>
        {date ? (
          <IconButton
            icon="close-circle"
            label={t('common.clearDate')}
            color="textMuted"
            onPress={() => onChange(null)}
          />
        ) : null}
      </Field>
      {isPickerOpen && (
        <DatePicker
          date={date ?? maximumDate}
          maximumDate={maximumDate}
          language={language}
          onSelect={selectDate}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
