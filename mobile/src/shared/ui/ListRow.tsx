import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const checkIcons = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ListRowProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
  icon?: IconName;
  /** Replaces the tile that `icon` draws. */
  leading?: ReactNode;
  /** Non-interactive content at the trailing edge. */
  trailing?: ReactNode;
  /** `checkbox` and `radio` draw their indicator from `isChecked`. */
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  /** Draws a checked indicator in a muted colour, for a state that a press does not change. */
  isLocked?: boolean;
  isDestructive?: boolean;
  hasDivider?: boolean;
}

/** A pressable row of a menu, an option list or a settings list. */
export function ListRow({
  title,
  subtitle,
  onPress,
  icon,
  leading,
  trailing,
  role = 'button',
  isChecked = false,
  isLocked = false,
  isDestructive = false,
  hasDivider = false,
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'destructive' : 'foreground';
  const dividerClass = hasDivider ? 'border-b border-outline' : '';
  return (
    <Pressable
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={role === 'button' ? undefined : isChecked}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 py-2 active:opacity-60 ${dividerClass}`}
    >
      {leading}
      {icon && (
        <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-subtle">
          <Icon name={icon} color={color} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="rowTitle" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {role !== 'button' && (
        <Icon
          name={checkIcons[role][isChecked ? 'checked' : 'unchecked']}
          size={24}
          color={isChecked && !isLocked ? 'brand' : 'subtle-foreground'}
        />
      )}
    </Pressable>
  );
}
