import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SlotResult } from '@/shared/api/types';
import { formatDate } from '@/shared/format/dates';
import { moodLabels, tripLengthLabels } from '@/shared/format/labels';
import { formatCount, joinDetails } from '@/shared/format/text';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { Button } from '@/shared/ui/Button';
import { ListRow } from '@/shared/ui/ListRow';
import { Picture } from '@/shared/ui/Picture';
import { PictureCaption } from '@/shared/ui/PictureCaption';
import { Text } from '@/shared/ui/Text';

import { StartPlanButton } from './StartPlanButton';

const COVER_TO_WINDOW_RATIO = 0.2;
const PERFORATION_DASH_COUNT = 26;

function TicketField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="overline" color="subtle-foreground">
        {label}
      </Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}

/** The dashes are views, because iOS draws a dashed border only around all four sides. */
function Perforation(): ReactNode {
  return (
    <View className="-mx-3 flex-row items-center justify-between">
      <View className="h-6 w-6 rounded-full bg-scrim" />
      {Array.from({ length: PERFORATION_DASH_COUNT }, (_, index) => (
        <View key={index} className="h-0.5 w-1.5 bg-scrim/20" />
      ))}
      <View className="h-6 w-6 rounded-full bg-scrim" />
    </View>
  );
}

export function Ticket({ result }: { result: SlotResult }): ReactNode {
  const navigation = useNavigation();
  const coverHeight = useWindowDimensions().height * COVER_TO_WINDOW_RATIO;
  const { region, video } = result;

  return (
    <ThemeProvider scheme="light" className="overflow-hidden rounded-card">
      <Picture
        source={region.coverUrl}
        placeholderIcon="map-outline"
        className="pt-6"
        style={{ minHeight: coverHeight }}
      >
        <PictureCaption className="px-4 pb-2.5">
          <Text variant="overline" color="white">
            Your ticket to
          </Text>
          <Text role="heading" variant="display" color="white" numberOfLines={2}>
            {region.name}
          </Text>
        </PictureCaption>
      </Picture>
      <View className="bg-background">
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1 px-4 pb-1 pt-3.5">
          <TicketField label="Mood" value={moodLabels[result.mood]} />
          <TicketField label="Length" value={tripLengthLabels[result.tripLength]} />
          <TicketField label="Issued" value={formatDate(result.createdAt)} />
        </View>
        <Perforation />
        <View className="px-4 pb-1">
          <ListRow
            title={video.title}
            subtitle={joinDetails(video.creatorName, formatCount(video.placeCount, 'place'))}
            leading={
              <Picture
                source={video.thumbnailUrl}
                placeholderIcon="film-outline"
                className="aspect-[5/3] w-[35%] rounded-thumbnail"
              />
            }
            onPress={() => navigation.navigate('Video', { videoId: video.id })}
          />
          <Button
            label="See briefing"
            onPress={() => navigation.navigate('RegionBriefing', { regionId: region.id })}
            className="mt-1.5"
          />
          <StartPlanButton videoId={video.id} />
        </View>
      </View>
    </ThemeProvider>
  );
}
