import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useShareInvite } from '@/features/plans/invite/useShareInvite';
import type { Plan } from '@/shared/api/types';
import { formatDateRange } from '@/shared/format/dates';
import { formatCount, joinDetails } from '@/shared/format/text';
import { AvatarStack } from '@/shared/ui/Avatar';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import { PlanTitle } from './PlanTitle';

interface PlanHeaderProps {
  plan: Plan;
  onOpenMembers: () => void;
}

export function PlanHeader({ plan, onOpenMembers }: PlanHeaderProps): ReactNode {
  const shareInvite = useShareInvite();
  const { title, startDate, endDate } = plan;
  const dates = (startDate ?? endDate) && formatDateRange(startDate, endDate);
  const memberCount = formatCount(plan.members.length, 'member');
  return (
    <View className="px-gutter pb-1">
      <PlanTitle
        overline={joinDetails(dates, formatCount(plan.items.length, 'place'))}
        title={title}
      />
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Pressable
          role="button"
          aria-label={memberCount}
          onPress={onOpenMembers}
          className="min-h-11 flex-row items-center gap-2 active:opacity-60"
        >
          <AvatarStack users={plan.members} />
          <Text variant="secondary">{memberCount}</Text>
        </Pressable>
        <Button
          label="Invite"
          icon="person-add-outline"
          size="small"
          onPress={() => void shareInvite(plan)}
        />
      </View>
    </View>
  );
}
