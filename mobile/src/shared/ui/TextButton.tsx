import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** A button without a surface, such as "See all". */
export function TextButton({
  label,
  onPress,
  icon,
  isDisabled = false,
  'aria-label': accessibleName,
}: TextButtonProps): ReactNode {
  const color = isDisabled ? 'subtle-foreground' : 'brand';
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
