import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';
import type { ColorToken } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { surfaceClass: 'bg-primary', color: 'primary-foreground' },
  secondary: { surfaceClass: 'border border-outline bg-card', color: 'foreground' },
  destructive: { surfaceClass: 'bg-destructive', color: 'primary-foreground' },
} satisfies Record<string, { surfaceClass: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  className = '',
  'aria-label': accessibleName,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surfaceClass, color } = variants[variant];
  const sizeClass = size === 'large' ? 'min-h-[52px]' : 'min-h-11';
  const opacityClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70 ${sizeClass} ${surfaceClass} ${opacityClass} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'rowTitle' : 'label'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
