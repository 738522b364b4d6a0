import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` for a chip that toggles, `radio` for one of several exclusive options. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  /** The icon's colour value while the chip is not selected. */
  iconTint?: string;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  iconTint,
  'aria-label': accessibleName,
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary-foreground' : 'foreground';
  const surfaceClass = isSelected ? 'border-primary bg-primary' : 'border-outline bg-card';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${surfaceClass}`}
      >
        {icon && (
          <Icon name={icon} size={15} color={color} tint={isSelected ? undefined : iconTint} />
        )}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  children: ReactNode;
}

/** A horizontally scrolling group of chips. It spans the screen and adds the page gutter itself. */
export function ChipRow({ label, children }: ChipRowProps): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
