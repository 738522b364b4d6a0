import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member, Plan } from '@/shared/api/types';
import { formatCount, joinDetails } from '@/shared/format/text';
import { Avatar } from '@/shared/ui/Avatar';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

interface MemberRowProps {
  plan: Plan;
  member: Member;
  currentUserId: string;
  onManage: () => void;
}

export function MemberRow({ plan, member, currentUserId, onManage }: MemberRowProps): ReactNode {
  const isCurrentUser = member.id === currentUserId;
  const addedCount = plan.items.filter((item) => item.addedBy === member.id).length;
  const contribution =
    addedCount > 0 ? `Added ${formatCount(addedCount, 'place')}` : 'No places yet';
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 border-b border-outline py-2">
      <Avatar user={member} size={40} />
      <View accessible className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {member.displayName}
        </Text>
        <Text variant="secondary">{joinDetails(isCurrentUser && 'You', contribution)}</Text>
      </View>
      {member.id === plan.ownerId && (
        <View className="rounded-full bg-brand-subtle px-2.5 py-1">
          <Text variant="caption" color="brand">
            Owner
          </Text>
        </View>
      )}
      {currentUserId === plan.ownerId && !isCurrentUser && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Manage ${member.displayName}`}
          onPress={onManage}
        />
      )}
    </View>
  );
}
