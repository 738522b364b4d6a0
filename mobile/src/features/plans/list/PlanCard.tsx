import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Plan } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { AvatarStack } from '@/shared/ui/Avatar';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import { PlanBanner } from './PlanBanner';
import type { CoveredPlan } from './planCover';
import { formatPlanDetails } from './planDetails';
import { formatCountdown } from './planSchedule';
import { PlanThumbnail } from './PlanThumbnail';

function CardButton({ plan, children }: { plan: Plan; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const memberCount = formatCount(plan.members.length, 'member');
  return (
    <Pressable
      role="button"
      aria-label={`${plan.title}, ${formatPlanDetails(plan)}, ${memberCount}`}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      className="mx-gutter mb-3 overflow-hidden rounded-card border border-outline bg-card active:opacity-80"
    >
      {children}
    </Pressable>
  );
}

export function LargePlanCard({ plan, cover }: CoveredPlan): ReactNode {
  return (
    <CardButton plan={plan}>
      <PlanBanner title={plan.title} dates={plan} cover={cover} badge={formatCountdown(plan)} />
      <View className="flex-row items-center gap-1 px-4 py-3">
        <AvatarStack users={plan.members} maxCount={5} />
        <View className="flex-1" />
        <Icon name="location-outline" size={15} color="subtle-foreground" />
        <Text variant="secondary">{formatCount(plan.items.length, 'place')}</Text>
      </View>
    </CardButton>
  );
}

export function CompactPlanCard({ plan, cover }: CoveredPlan): ReactNode {
  return (
    <CardButton plan={plan}>
      <View className="flex-row items-center gap-3 p-2.5 pr-3">
        <PlanThumbnail plan={plan} cover={cover} size={78} />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {plan.title}
          </Text>
          <Text variant="secondary">{formatPlanDetails(plan)}</Text>
        </View>
        <AvatarStack users={plan.members} maxCount={2} />
      </View>
    </CardButton>
  );
}
