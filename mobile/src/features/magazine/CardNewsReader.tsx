import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import type { Article } from '@/shared/api/types';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { formatKindAndRegion } from './articleLabels';
import { CARD_INSET, CardPage } from './CardPage';
import { useCardPager } from './useCardPager';

const MAX_CARD_HEIGHT_TO_WIDTH = 1.6;

interface CardProgressProps {
  cardNumber: number;
  cardCount: number;
}

function CardProgress({ cardNumber, cardCount }: CardProgressProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Card ${cardNumber} of ${cardCount}`}
      className="flex-row gap-1 px-gutter pb-1 pt-3"
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <View
          key={index}
          className={`h-[3px] flex-1 rounded-full ${index < cardNumber ? 'bg-foreground' : 'bg-outline'}`}
        />
      ))}
    </View>
  );
}

export function CardNewsReader({ article }: { article: Article }): ReactNode {
  const { cards, regionId, regionName } = article;
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const cardWidth = useWindowDimensions().width - 2 * CARD_INSET;
  const { currentIndex, scrollOffset, scrollViewRef, handleScroll, scrollToCard } = useCardPager(
    cards.length,
  );

  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <CardProgress cardNumber={currentIndex + 1} cardCount={cards.length} />
      <View className="flex-row items-center justify-between px-2.5">
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
        <Text aria-hidden variant="timestamp">{`${currentIndex + 1} / ${cards.length}`}</Text>
        <BookmarkButton article={article} />
      </View>

      <View className="flex-1 justify-center gap-4 py-2">
        <Animated.ScrollView
          ref={scrollViewRef}
          role="group"
          aria-label="Cards"
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          onScroll={handleScroll}
          style={{ flex: 1, maxHeight: cardWidth * MAX_CARD_HEIGHT_TO_WIDTH }}
        >
          {cards.map((card, index) => (
            <CardPage
              key={index}
              card={card}
              index={index}
              isCurrent={index === currentIndex}
              scrollOffset={scrollOffset}
            />
          ))}
        </Animated.ScrollView>
        <View style={{ paddingHorizontal: CARD_INSET }}>
          <Text variant="overline" numberOfLines={1}>
            {formatKindAndRegion(article)}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2}>
            {article.title}
          </Text>
        </View>
      </View>

      <View className="flex-row items-center gap-2" style={{ paddingHorizontal: CARD_INSET }}>
        <IconButton
          icon="arrow-back"
          label="Previous card"
          variant="outlined"
          iconSize={18}
          isDisabled={currentIndex === 0}
          onPress={() => scrollToCard(currentIndex - 1)}
        />
        <View className="flex-1">
          {regionId && (
            <TextButton
              label={`Explore ${regionName}`}
              onPress={() => navigation.navigate('RegionBriefing', { regionId })}
            />
          )}
        </View>
        <IconButton
          icon="arrow-forward"
          label="Next card"
          variant="outlined"
          iconSize={18}
          isDisabled={currentIndex >= cards.length - 1}
          onPress={() => scrollToCard(currentIndex + 1)}
        />
      </View>
    </View>
  );
}
