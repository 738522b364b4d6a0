import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/shared/ui/CardRow';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { SkeletonGroup } from '@/shared/ui/Skeleton';

import type { FeedSection } from './useHomeFeed';

function CardColumn({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-5 px-gutter">{children}</View>;
}

interface HomeSectionProps<Item> {
  title: string;
  section: FeedSection<Item>;
  direction: 'row' | 'column';
  cardSkeleton: ReactNode;
  renderCard: (item: Item) => ReactNode;
  onSeeAll?: () => void;
}

/** A titled group of cards. It renders nothing if it is empty or failed to load. */
export function HomeSection<Item extends { id: string }>({
  title,
  section: { items = [], isLoading },
  direction,
  cardSkeleton,
  renderCard,
  onSeeAll,
}: HomeSectionProps<Item>): ReactNode {
  if (!isLoading && items.length === 0) return null;

  const Cards = direction === 'row' ? CardRow : CardColumn;
  return (
    <View>
      <SectionHeader title={title} action={onSeeAll && { label: 'See all', onPress: onSeeAll }} />
      {isLoading ? (
        <SkeletonGroup label={`Loading ${title.toLowerCase()}`}>
          <Cards>
            {cardSkeleton}
            {cardSkeleton}
            {cardSkeleton}
          </Cards>
        </SkeletonGroup>
      ) : (
        <Cards>
          {items.map((item) => (
            <Fragment key={item.id}>{renderCard(item)}</Fragment>
          ))}
        </Cards>
      )}
    </View>
  );
}
