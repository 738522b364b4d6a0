import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  className?: string;
}

/** A short label over an image. */
export function Badge({ label, icon, className = '' }: BadgeProps): ReactNode {
  return (
    <View
      className={`flex-row items-center gap-1 self-start rounded-full bg-scrim/75 px-2.5 py-1.5 ${className}`}
    >
      {icon && <Icon name={icon} size={12} color="white" />}
      <Text variant="caption" color="white">
        {label}
      </Text>
    </View>
  );
}
