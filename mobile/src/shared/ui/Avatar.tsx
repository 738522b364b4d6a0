import type { ReactNode } from 'react';
import { View } from 'react-native';

import { categoryColors } from '@/shared/theme/tokens';

import { Text } from './Text';

interface Person {
  id: string;
  displayName: string;
}

const fills = Object.values(categoryColors).filter((color) => color !== categoryColors.other);

function getFill(displayName: string): string | undefined {
  const checksum = [...displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return fills[checksum % fills.length];
}

export function Avatar({
  user,
  size = 36,
}: {
  user: Pick<Person, 'displayName'>;
  size?: number;
}): ReactNode {
  const [initial = ''] = user.displayName;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getFill(user.displayName) }}
    >
      <Text
        variant="label"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.62 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  users: Person[];
  /** The most circles to draw. With more `users`, the last circle counts the remainder. */
  maxCount?: number;
}

export function AvatarStack({ users, maxCount = 4 }: AvatarStackProps): ReactNode {
  const visibleUsers = users.length > maxCount ? users.slice(0, maxCount - 1) : users;
  const hiddenCount = users.length - visibleUsers.length;
  return (
    <View aria-hidden className="flex-row pl-2">
      {visibleUsers.map((user) => (
        <View key={user.id} className="-ml-2 rounded-full border-2 border-card">
          <Avatar user={user} size={26} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className="-ml-2 h-[30px] min-w-[30px] items-center justify-center rounded-full border-2 border-card bg-subtle px-1">
          <Text variant="caption" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}
