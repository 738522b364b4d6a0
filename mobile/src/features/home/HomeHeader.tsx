import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCurrentUser } from '@/shared/session/useSession';
import { Avatar } from '@/shared/ui/Avatar';
import { Headline } from '@/shared/ui/Headline';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

export function HomeHeader(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const profileButton = (
    <Pressable
      role="button"
      aria-label="Profile"
      onPress={() => navigation.navigate('Profile')}
      className="h-11 w-11 items-end justify-center active:opacity-70"
    >
      <Avatar user={user} />
    </Pressable>
  );
  return (
    <View className="gap-3 px-gutter">
      <Headline
        overline="SeenThere"
        title="Where to,"
        emphasis={`${user.displayName}?`}
        action={profileButton}
      />
      <Pressable
        role="button"
        aria-label="Search videos"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Search', params: { shouldFocus: true } })
        }
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-full border border-outline bg-card px-[18px] active:opacity-70"
      >
        <Icon name="search" size={19} color="subtle-foreground" />
        <Text color="subtle-foreground" numberOfLines={1} className="flex-1">
          Search Jeju, Busan, Seoul…
        </Text>
      </Pressable>
    </View>
  );
}
