import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { ArticleCard } from '@/shared/api/types';
import { Picture } from '@/shared/ui/Picture';
import { PictureCaption } from '@/shared/ui/PictureCaption';
import { Text } from '@/shared/ui/Text';

export const CARD_INSET = 28;
const CARD_GAP = 10;
/** Moves the cards of the adjacent pages into view, as a hint that the pager scrolls. */
const ADJACENT_CARD_SHIFT = 2 * CARD_INSET - CARD_GAP;
const MAX_DISPLAY_CAPTION_LENGTH = 50;
const MIN_DISPLAY_CAPTION_WIDTH = 360;

interface CardPageProps {
  card: ArticleCard;
  index: number;
  isCurrent: boolean;
  scrollOffset: SharedValue<number>;
}

export function CardPage({ card, index, isCurrent, scrollOffset }: CardPageProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { imageUrl, altText, overline, caption } = card;
  const hasText = overline !== '' || caption !== '';
  const fitsDisplaySize =
    caption.length <= MAX_DISPLAY_CAPTION_LENGTH && width / fontScale >= MIN_DISPLAY_CAPTION_WIDTH;

  const shiftStyle = useAnimatedStyle(() => {
    const translateX = interpolate(
      scrollOffset.get() / width - index,
      [-1, 1],
      [-ADJACENT_CARD_SHIFT, ADJACENT_CARD_SHIFT],
      Extrapolation.CLAMP,
    );
    return { transform: [{ translateX }] };
  });

  return (
    <View aria-hidden={!isCurrent} className="h-full" style={{ width }}>
      <Animated.View style={[{ flex: 1, marginHorizontal: CARD_INSET }, shiftStyle]}>
        <Picture
          source={imageUrl}
          altText={altText}
          // A card without text usually has words in its image, which cropping would cut off.
          contentFit={hasText ? 'cover' : 'contain'}
          className="flex-1 rounded-sheet pt-6"
        >
          {hasText && (
            <PictureCaption className="px-5 pb-6">
              <ScrollView alwaysBounceVertical={false}>
                <Text variant="overline" color="white">
                  {overline}
                </Text>
                <Text variant={fitsDisplaySize ? 'display' : 'cardTitle'} color="white">
                  {caption}
                </Text>
              </ScrollView>
            </PictureCaption>
          )}
        </Picture>
      </Animated.View>
    </View>
  );
}
