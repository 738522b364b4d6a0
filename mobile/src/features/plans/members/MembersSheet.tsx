import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_PLAN_MEMBERS } from '@/shared/api/limits';
import type { Member, Plan } from '@/shared/api/types';
import { useCurrentUser } from '@/shared/session/useSession';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { LeavePlanSheet, ResetInviteSheet } from './confirmationSheets';
import { InviteCard } from './InviteCard';
import { ManageMemberSheet } from './ManageMemberSheet';
import { MemberRow } from './MemberRow';

type Step = { name: 'list' | 'reset' | 'leave' } | { name: 'manage'; member: Member };

interface MembersSheetProps {
  plan: Plan;
  onClose: () => void;
  /** Called after the user has left the plan. */
  onLeft: () => void;
}

export function MembersSheet({ plan, onClose, onLeft }: MembersSheetProps): ReactNode {
  const user = useCurrentUser();
  const [step, setStep] = useState<Step>({ name: 'list' });
  const isOwner = plan.ownerId === user.id;
  const stepProps = { plan, onClose: (): void => setStep({ name: 'list' }) };

  if (step.name === 'reset') return <ResetInviteSheet {...stepProps} />;
  if (step.name === 'leave') return <LeavePlanSheet {...stepProps} onLeft={onLeft} />;
  if (step.name === 'manage') return <ManageMemberSheet {...stepProps} member={step.member} />;
  return (
    <Sheet
      overline={`${plan.members.length} of ${MAX_PLAN_MEMBERS}`}
      title="Members"
      onClose={onClose}
    >
      <InviteCard plan={plan} onReset={isOwner ? () => setStep({ name: 'reset' }) : undefined} />
      <View className="my-2">
        {plan.members.map((member) => (
          <MemberRow
            key={member.id}
            plan={plan}
            member={member}
            currentUserId={user.id}
            onManage={() => setStep({ name: 'manage', member })}
          />
        ))}
      </View>
      {isOwner ? (
        <Text variant="secondary" className="mt-1">
          To leave, make someone else the owner or delete the plan.
        </Text>
      ) : (
        <ListRow
          icon="exit-outline"
          title="Leave plan"
          isDestructive
          onPress={() => setStep({ name: 'leave' })}
        />
      )}
    </Sheet>
  );
}
