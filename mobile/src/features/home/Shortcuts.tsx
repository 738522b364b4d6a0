import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="grow gap-1 rounded-card border border-outline bg-card px-3.5 py-3 active:opacity-70"
    >
      <Icon name={icon} size={22} color="brand" />
      <Text variant="cardTitle">{label}</Text>
    </Pressable>
  );
}

export function Shortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2.5 px-gutter">
      <ThemeProvider scheme="dark">
        <Shortcut
          icon="ticket-outline"
          label="Spin for a trip"
          onPress={() => navigation.navigate('Slot')}
        />
      </ThemeProvider>
      <View className="flex-1">
        <Shortcut
          icon="flame-outline"
          label="Popular spots"
          onPress={() => navigation.navigate('PopularSpots')}
        />
      </View>
    </View>
  );
}
