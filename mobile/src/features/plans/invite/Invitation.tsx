import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { getCodeMessage, getErrorMessage } from '@/shared/api/errorMessages';
import { MAX_PLAN_MEMBERS } from '@/shared/api/limits';
import { formatDateRange } from '@/shared/format/dates';
import { formatCount, joinDetails } from '@/shared/format/text';
import { OfflineBanner } from '@/shared/sync/OfflineBanner';
import { applyOpacity, fixedColors } from '@/shared/theme/tokens';
import { Avatar } from '@/shared/ui/Avatar';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { FocusedStatusBar } from '@/shared/ui/FocusedStatusBar';
import { Icon } from '@/shared/ui/Icon';
import { Picture } from '@/shared/ui/Picture';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import type { OpenInvite } from './useJoinPlan';
import { getPlanCover } from '../list/planCover';

/** The height that the text and the buttons need below the cover. */
const CONTENT_HEIGHT = 440;
const MIN_COVER_HEIGHT = 150;
const MAX_DISPLAY_TITLE_LENGTH = 24;
const STATUS_BAR_SCRIM = [
  applyOpacity(fixedColors.scrim, 0.45),
  applyOpacity(fixedColors.scrim, 0),
] as const;

function useCoverHeight(): number {
  return Math.max(MIN_COVER_HEIGHT, useWindowDimensions().height - CONTENT_HEIGHT);
}

interface InvitationLayoutProps {
  /** The content above Cancel. */
  action?: ReactNode;
  onCancel: () => void;
  children: ReactNode;
}

function InvitationLayout({ action, onCancel, children }: InvitationLayoutProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom }}>
      <ScrollView bounces={false}>{children}</ScrollView>
      <OfflineBanner />
      <View className="gap-2.5 px-gutter pt-2">
        {action}
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </View>
  );
}

export function InvitationSkeleton({ onCancel }: { onCancel: () => void }): ReactNode {
  const height = useCoverHeight();
  return (
    <InvitationLayout onCancel={onCancel}>
      <SkeletonGroup label="Loading invite" className="items-center">
        <Skeleton className="w-full" style={{ height }} />
        <Skeleton className="mt-3 h-[52px] w-[52px] rounded-full" />
        <Skeleton className="mt-4 h-3 w-40 rounded-full" />
        <Skeleton className="mt-3 h-9 w-64 rounded-full" />
        <Skeleton className="mt-3 h-4 w-52 rounded-full" />
      </SkeletonGroup>
    </InvitationLayout>
  );
}

function FullPlanNotice({ ownerName }: { ownerName: string }): ReactNode {
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-3 rounded-row bg-brand-subtle px-4 py-3"
    >
      <Icon name="people" size={22} color="brand" />
      <View className="flex-1">
        <Text variant="rowTitle">{getCodeMessage('member_limit')}</Text>
        <Text variant="secondary">
          {`It has ${MAX_PLAN_MEMBERS} members. Ask ${ownerName} to make room.`}
        </Text>
      </View>
    </View>
  );
}

export function Invitation({
  invite,
  isFull,
  isJoining,
  joinError,
  joinPlan,
  onCancel,
}: OpenInvite & { onCancel: () => void }): ReactNode {
  const height = useCoverHeight();
  const cover = invite.coverUrl ?? getPlanCover({ id: invite.planId, videos: [] });
  const action = isFull ? (
    <FullPlanNotice ownerName={invite.ownerName} />
  ) : (
    <>
      <FieldError message={joinError ? getErrorMessage(joinError) : undefined} />
      <Button label="Join" isLoading={isJoining} onPress={joinPlan} />
    </>
  );
  return (
    <InvitationLayout action={action} onCancel={onCancel}>
      <FocusedStatusBar style="light" />
      <Picture source={cover} overlay="fade" style={{ height }}>
        <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: 96 }} />
      </Picture>
      <View className="items-center px-gutter py-3">
        <Avatar user={{ displayName: invite.ownerName }} size={52} />
        <Text variant="overline" className="mb-1 mt-3.5 text-center">
          {`${invite.ownerName} invited you to`}
        </Text>
        <Text
          role="heading"
          variant={invite.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          className="text-center"
        >
          {invite.title}
        </Text>
        <Text color="subtle-foreground" className="mt-1.5 text-center">
          {joinDetails(
            formatDateRange(invite.startDate, invite.endDate),
            formatCount(invite.itemCount, 'place'),
            formatCount(invite.memberCount, 'member'),
          )}
        </Text>
      </View>
    </InvitationLayout>
  );
}
