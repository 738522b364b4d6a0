import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { toDateString } from '@/shared/format/dates';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import type { DatePickerProps } from './types';

/** Uses the imperative API, because the component reopens the dialog when a callback changes. */
function AndroidDatePicker({ initialDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDate),
      onValueChange: (_event, date) => handleSelect(toDateString(date)),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);

  return null;
}

/** Confirms with a button, because the calendar also changes its value when the month changes. */
function IosDatePicker({ title, initialDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(() => parseISO(initialDate));
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="inline"
        value={date}
        accentColor={colors.brand}
        themeVariant={scheme}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onSelect(toDateString(date))} className="mt-2" />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
