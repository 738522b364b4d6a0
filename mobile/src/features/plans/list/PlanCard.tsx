import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatCount } from '@/shared/format/text';
import { usePlanSyncStatus } from '@/shared/sync/useSyncStatus';
import { AvatarStack } from '@/shared/ui/Avatar';
import { Icon } from '@/shared/ui/Icon';
import { PendingMark } from '@/shared/ui/PendingMark';
import { Text } from '@/shared/ui/Text';

import { PlanBanner } from './PlanBanner';
import type { CoveredPlan } from './planCover';
import { formatPlanDetails } from './planDetails';
import { formatCountdown } from './planSchedule';
import { PlanThumbnail } from './PlanThumbnail';

interface CardContentProps extends CoveredPlan {
  isPending: boolean;
}

function LargeContent({ plan, cover, isPending }: CardContentProps): ReactNode {
  return (
    <>
      <PlanBanner title={plan.title} dates={plan} cover={cover} badge={formatCountdown(plan)} />
      <View className="flex-row items-center gap-1 px-4 py-3">
        <AvatarStack users={plan.members} maxCount={5} />
        <View className="mr-1 flex-1 items-end">{isPending && <PendingMark />}</View>
        <Icon name="location-outline" size={15} color="subtle-foreground" />
        <Text variant="secondary">{formatCount(plan.items.length, 'place')}</Text>
      </View>
    </>
  );
}

function CompactContent({ plan, cover, isPending }: CardContentProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 p-2.5">
      <PlanThumbnail plan={plan} cover={cover} size={72} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {plan.title}
        </Text>
        <View className="flex-row items-center gap-0.5">
          <Text variant="secondary" className="flex-1">
            {formatPlanDetails(plan)}
          </Text>
          {isPending && <PendingMark />}
          <AvatarStack users={plan.members} maxCount={2} />
        </View>
      </View>
    </View>
  );
}

export function PlanCard({
  plan,
  cover,
  size,
}: CoveredPlan & { size: 'large' | 'compact' }): ReactNode {
  const navigation = useNavigation();
  const { hasPendingWrites } = usePlanSyncStatus(plan.id);
  const label = `${plan.title}, ${formatPlanDetails(plan)}, ${formatCount(plan.members.length, 'member')}`;
  const Content = size === 'large' ? LargeContent : CompactContent;
  return (
    <Pressable
      role="button"
      aria-label={hasPendingWrites ? `${label}, waiting to sync` : label}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      className="mx-gutter mb-3 overflow-hidden rounded-card border border-outline bg-card active:opacity-80"
    >
      <Content plan={plan} cover={cover} isPending={hasPendingWrites} />
    </Pressable>
  );
}
