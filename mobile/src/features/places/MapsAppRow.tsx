import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';

import { mapsAppNames, type MapsApp } from './mapLinks';

const icons: Record<MapsApp, IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  naver: 'navigate',
  kakao: 'location',
};

interface MapsAppRowProps {
  app: MapsApp;
  subtitle?: string;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function MapsAppRow({ app, subtitle, isChecked, onPress }: MapsAppRowProps): ReactNode {
  const isRadio = isChecked !== undefined;
  return (
    <ListRow
      role={isRadio ? 'radio' : 'button'}
      icon={icons[app]}
      title={mapsAppNames[app]}
      subtitle={subtitle}
      isChecked={isChecked}
      trailing={!isRadio && <Icon name="open-outline" size={18} color="subtle-foreground" />}
      onPress={onPress}
    />
  );
}
