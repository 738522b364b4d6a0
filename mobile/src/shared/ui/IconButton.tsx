import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { floatingShadow, type ColorToken } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';

const surfaceClasses = {
  plain: '',
  outlined: 'border border-outline bg-card',
  floating: 'bg-card',
  positive: 'bg-positive',
};

export type IconButtonVariant = keyof typeof surfaceClasses;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 22,
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactNode {
  const defaultColor = variant === 'positive' ? 'primary-foreground' : 'foreground';
  const opacityClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${opacityClass} ${className}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${surfaceClasses[variant]}`}
        style={variant === 'floating' ? floatingShadow : undefined}
      >
        <Icon name={icon} size={iconSize} color={color ?? defaultColor} />
      </View>
    </Pressable>
  );
}
