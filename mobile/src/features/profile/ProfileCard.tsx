import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { User } from '@/shared/api/types';
import { scenes } from '@/shared/theme/scenes';
import { Avatar } from '@/shared/ui/Avatar';
import { Badge } from '@/shared/ui/Badge';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

export function ProfileCard({ user }: { user: User }): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-outline bg-card">
      <Picture source={scenes.teaTerraces} className="h-28 flex-row justify-end p-3">
        <Badge label={`Joined ${format(parseISO(user.createdAt), 'MMM yyyy')}`} />
      </Picture>
      <View className="px-4 pb-4">
        <View className="-ml-1 -mt-9 mb-1 self-start rounded-full bg-card p-1">
          <Avatar user={user} size={64} />
        </View>
        <Text variant="title">{user.displayName}</Text>
        <Text selectable color="subtle-foreground">
          {user.email}
        </Text>
      </View>
    </View>
  );
}
