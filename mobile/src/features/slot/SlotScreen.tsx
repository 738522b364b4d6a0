import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Headline } from '@/shared/ui/Headline';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { PastTicketsSheet } from './PastTicketsSheet';
import { Reel } from './Reel';
import { SlotOutcome } from './SlotOutcome';
import { useSlot } from './useSlot';

export function SlotScreen(): ReactNode {
  const { reels, ticket, isSpinning, error, spinReels, showTicket } = useSlot();
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  const [outcomeOffset, setOutcomeOffset] = useState(0);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  // On a small phone, most of a ticket or an error is below the visible area.
  function scrollToOutcome(): void {
    if (ticket || error) scrollViewRef.current?.scrollTo({ y: outcomeOffset });
  }

  return (
    <Screen>
      <TopBar>
        <IconButton
          icon="time-outline"
          label="Past tickets"
          isDisabled={isSpinning}
          onPress={() => setIsHistoryOpen(true)}
        />
      </TopBar>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToOutcome}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View
          className="px-gutter"
          onLayout={({ nativeEvent }) => setOutcomeOffset(nativeEvent.layout.height)}
        >
          <Headline overline="Trip slot" title="Leave it to" emphasis="luck." />
          <View className="mt-3 flex-row gap-2">
            {reels.map((reel) => (
              <Reel key={reel.name} {...reel} />
            ))}
          </View>
        </View>
        <View className="grow gap-3 px-gutter pt-3.5">
          <SlotOutcome ticket={ticket} isSpinning={isSpinning} error={error} onSpin={spinReels} />
        </View>
      </ScrollView>
      {isHistoryOpen && (
        <PastTicketsSheet
          onSelect={showTicket}
          onSpin={spinReels}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </Screen>
  );
}
