import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/platform/services';
import { getCodeMessage } from '@/shared/api/errorMessages';
import { MAX_PLAN_MEMBERS } from '@/shared/api/limits';
import type { Plan } from '@/shared/api/types';
import { UNSYNCED_REVISION } from '@/shared/sync/writes';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import { copyInviteLink, getInviteLink } from '../invite/inviteLink';
import { useShareInvite } from '../invite/useShareInvite';

function describeInvite({ revision, members }: Plan): string {
  if (revision === UNSYNCED_REVISION) return 'The link and code work once this plan has synced.';
  return members.length >= MAX_PLAN_MEMBERS
    ? `${getCodeMessage('member_limit')} Nobody can join until someone leaves.`
    : 'Anyone with the link or code can join and add places.';
}

interface InviteCardProps {
  plan: Plan;
  /** Omit it for a member who may not reset the invite. */
  onReset?: () => void;
}

export function InviteCard({ plan, onReset }: InviteCardProps): ReactNode {
  const link = getInviteLink(useServices().apiUrl, plan.inviteCode);
  const shareInvite = useShareInvite();
  return (
    <View className="gap-2 rounded-card border border-outline bg-card p-4">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="overline" color="subtle-foreground">
            Invite code
          </Text>
          <Text
            selectable
            variant="overline"
            color="foreground"
            style={{ fontSize: 19, lineHeight: 28 }}
          >
            {plan.inviteCode}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          iconSize={18}
          variant="outlined"
          label="Copy invite link"
          onPress={() => void copyInviteLink(link)}
        />
      </View>
      <Text variant="secondary">{describeInvite(plan)}</Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          label="Share link"
          icon="share-outline"
          size="small"
          onPress={() => void shareInvite(plan)}
          className="grow"
        />
        {onReset && (
          <Button
            label="Reset"
            aria-label="Reset invite link"
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={onReset}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
