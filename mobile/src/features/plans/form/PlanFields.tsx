import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { DayCountStepper } from '@/features/itinerary/DayCountStepper';
import { MAX_PLAN_DAYS, MAX_TITLE_LENGTH } from '@/shared/api/limits';
import { countCharacters } from '@/shared/format/text';
import { FieldError } from '@/shared/ui/FieldError';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { DateField } from './DateField';
import type { PlanValues } from './planSchema';

interface FieldProps {
  control: Control<PlanValues>;
}

export function TitleField({ control }: FieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'title' });
  const counter = (
    <Text aria-hidden variant="timestamp" className="pr-3.5">
      {`${countCharacters(value.trim())}/${MAX_TITLE_LENGTH}`}
    </Text>
  );
  return (
    <TextField
      ref={ref}
      label="Title"
      placeholder="Weekend by the sea"
      enterKeyHint="done"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      accessory={counter}
    />
  );
}

export function DateRangeField({ control }: FieldProps): ReactNode {
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2.5">
        <DateField
          label="Start date"
          value={start.field.value}
          suggestedDate={end.field.value}
          onChange={start.field.onChange}
        />
        <DateField
          label="End date"
          value={end.field.value}
          suggestedDate={start.field.value}
          isInvalid={end.fieldState.invalid}
          onChange={end.field.onChange}
        />
      </View>
      <FieldError message={end.fieldState.error?.message} />
    </View>
  );
}

export function DayCountField({ control }: FieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'dayCount' }).field;
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="subtle-foreground">
        Length
      </Text>
      <DayCountStepper value={value} min={0} max={MAX_PLAN_DAYS} onChange={onChange} />
    </View>
  );
}
