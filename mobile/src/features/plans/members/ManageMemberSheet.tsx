import { useState, type ReactNode } from 'react';

import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';

import {
  RemoveMemberSheet,
  TransferOwnershipSheet,
  type MemberSheetProps,
} from './confirmationSheets';

export function ManageMemberSheet(props: MemberSheetProps): ReactNode {
  const [action, setAction] = useState<'transfer' | 'remove' | null>(null);

  if (action === 'transfer') return <TransferOwnershipSheet {...props} />;
  if (action === 'remove') return <RemoveMemberSheet {...props} />;
  return (
    <Sheet overline="Member" title={props.member.displayName} onClose={props.onClose}>
      <ListRow
        icon="key-outline"
        title="Make owner"
        hasDivider
        onPress={() => setAction('transfer')}
      />
      <ListRow
        icon="person-remove-outline"
        title="Remove from plan"
        isDestructive
        onPress={() => setAction('remove')}
      />
    </Sheet>
  );
}
