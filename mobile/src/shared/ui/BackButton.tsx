import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton, type IconButtonVariant } from './IconButton';

export function BackButton({ variant }: { variant?: IconButtonVariant }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
