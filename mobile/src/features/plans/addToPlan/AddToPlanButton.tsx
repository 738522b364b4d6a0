import type { ReactNode } from 'react';

import { IconButton } from '@/shared/ui/IconButton';

interface AddToPlanButtonProps {
  placeName: string;
  /** The place is in at least one of the user's plans. */
  isPlanned: boolean;
  onPress: () => void;
}

export function AddToPlanButton({
  placeName,
  isPlanned,
  onPress,
}: AddToPlanButtonProps): ReactNode {
  return (
    <IconButton
      icon={isPlanned ? 'checkmark' : 'add'}
      variant={isPlanned ? 'positive' : 'outlined'}
      label={`Add to plan: ${placeName}${isPlanned ? ', already in a plan' : ''}`}
      onPress={onPress}
    />
  );
}
