import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@/shared/theme/ThemeProvider';
import type { ColorToken } from '@/shared/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour value from outside the palette, such as a category's. It overrides `color`. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
