import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/text';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

interface DayCountStepperProps {
  value: number;
  min: number;
  max: number;
  onChange: (dayCount: number) => void;
}

export function DayCountStepper({ value, min, max, onChange }: DayCountStepperProps): ReactNode {
  return (
    <View className="min-h-[52px] grow flex-row items-center justify-between rounded-full border border-outline bg-card px-1">
      <IconButton
        icon="remove"
        label="Fewer days"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View aria-live="polite" collapsable={false} className="shrink">
        <Text variant="rowTitle" className="text-center">
          {value === 0 ? 'Just a list, no days' : formatCount(value, 'day')}
        </Text>
      </View>
      <IconButton
        icon="add"
        label="More days"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
