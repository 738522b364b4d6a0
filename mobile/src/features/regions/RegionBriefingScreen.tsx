import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { OfflineBanner } from '@/shared/sync/OfflineBanner';
import { BackButton } from '@/shared/ui/BackButton';
import { ErrorState } from '@/shared/ui/ErrorState';
import { FocusedStatusBar } from '@/shared/ui/FocusedStatusBar';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { BriefingSections } from './BriefingSections';
import { BriefingSkeleton } from './BriefingSkeleton';
import { useRegionBriefing } from './queries';
import { RegionCover } from './RegionCover';

const COVER_TO_WINDOW_RATIO = 0.38;
/** With less of the cover left in view, its title would slide under the Back button. */
const MIN_VISIBLE_COVER_HEIGHT = 160;

export function RegionBriefingScreen({ route }: RootScreenProps<'RegionBriefing'>): ReactNode {
  const { data: briefing, error, refetch } = useRegionBriefing(route.params.regionId);
  const refreshControl = useRefreshControl(refetch);
  const paddingBottom = useBottomPadding();
  const topInset = useSafeAreaInsets().top;
  const coverHeight = useWindowDimensions().height * COVER_TO_WINDOW_RATIO;
  const collapseOffset = coverHeight - topInset - MIN_VISIBLE_COVER_HEIGHT;
  const [isCollapsed, setIsCollapsed] = useState(false);

  if (error && !briefing) {
    return (
      <Screen>
        <TopBar />
        <ScrollView contentContainerClassName="grow">
          <ErrorState
            title="Couldn’t load the briefing"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        </ScrollView>
      </Screen>
    );
  }

  return (
    <View className="flex-1 bg-background">
      {briefing && !isCollapsed && <FocusedStatusBar style="light" />}
      <View
        className={`absolute left-0 top-0 z-10 flex-row items-center gap-1 px-3.5 pb-1.5 ${isCollapsed ? 'right-0 border-b border-outline bg-background' : ''}`}
        style={{ paddingTop: topInset + 6 }}
      >
        <BackButton variant={isCollapsed ? 'plain' : 'floating'} />
        {isCollapsed && (
          <Text variant="title" numberOfLines={1} className="flex-1">
            {briefing?.name}
          </Text>
        )}
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        {briefing ? (
          <>
            <RegionCover briefing={briefing} height={coverHeight} />
            <OfflineBanner />
            <BriefingSections briefing={briefing} />
          </>
        ) : (
          <BriefingSkeleton coverHeight={coverHeight} />
        )}
      </ScrollView>
    </View>
  );
}
