import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { useServices } from '@/platform/services';
import { formatDate, toDateString, type DateString } from '@/shared/format/dates';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

interface DateFieldProps {
  label: string;
  value: DateString | null;
  /** Where the picker opens while `value` is `null`. Without either, it opens on today. */
  suggestedDate: DateString | null;
  isInvalid?: boolean;
  onChange: (date: DateString | null) => void;
}

export function DateField({
  label,
  value,
  suggestedDate,
  isInvalid = false,
  onChange,
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const [pickerDate, setPickerDate] = useState<DateString | null>(null);
  const valueText = value ? formatDate(value) : 'Optional';
  const borderClass = isInvalid ? 'border-destructive' : 'border-outline';

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(value ?? suggestedDate ?? toDateString(new Date()));
  }

  function selectDate(date: DateString): void {
    setPickerDate(null);
    onChange(date);
  }

  return (
    <View className="flex-1 gap-1.5">
      <Text aria-hidden variant="overline" color="subtle-foreground">
        {label}
      </Text>
      <View className={`grow flex-row items-center rounded-sheet border bg-card ${borderClass}`}>
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          onPress={openPicker}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 py-1 pl-[18px] active:opacity-60"
        >
          {!value && <Icon name="calendar-clear-outline" size={18} color="subtle-foreground" />}
          <Text color={value ? 'foreground' : 'subtle-foreground'} className="shrink">
            {valueText}
          </Text>
        </Pressable>
        {value !== null && (
          <IconButton
            icon="close-circle"
            iconSize={19}
            color="subtle-foreground"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerDate !== null && (
        <DatePicker
          title={label}
          initialDate={pickerDate}
          onSelect={selectDate}
          onClose={() => setPickerDate(null)}
        />
      )}
    </View>
  );
}
