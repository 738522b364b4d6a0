import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { hasErrorCode } from '@/shared/api/apiError';
import { getErrorMessage } from '@/shared/api/errorMessages';
import type { SlotResult } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { SceneFan } from '@/shared/ui/SceneFan';
import { Text } from '@/shared/ui/Text';

import { Ticket } from './Ticket';

interface SlotOutcomeProps {
  ticket: SlotResult | null;
  isSpinning: boolean;
  error: Error | null;
  onSpin: () => void;
}

/** The area under the reels: an invitation to spin, the ticket, or why there is none. */
export function SlotOutcome({ ticket, isSpinning, error, onSpin }: SlotOutcomeProps): ReactNode {
  const navigation = useNavigation();

  if (hasErrorCode(error, 'empty_catalog')) {
    return (
      <EmptyState
        title="No trips to draw yet"
        message="The slot opens as soon as the first videos are published."
        action={{ label: 'Back to Home', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (error) {
    return <ErrorState title="Couldn’t spin" message={getErrorMessage(error)} onRetry={onSpin} />;
  }
  if (ticket) {
    return (
      <>
        <Animated.View key={ticket.id} entering={FadeInDown}>
          <Ticket result={ticket} />
        </Animated.View>
        <Button label="Spin again" icon="refresh" variant="secondary" onPress={onSpin} />
      </>
    );
  }
  return (
    <>
      <View className="grow items-center justify-center rounded-card border border-dashed border-outline px-3 py-2">
        <SceneFan sceneNames={['palaceAutumn', 'craterSunrise', 'bridgeDusk']} />
        <Text variant="title" className="text-center">
          {isSpinning ? 'Printing your ticket…' : 'Where will you land?'}
        </Text>
        <Text variant="secondary" className="max-w-[240px] text-center">
          One spin picks a region, a mood, a length and a video to match.
        </Text>
      </View>
      <Button label="Spin" icon="ticket-outline" isLoading={isSpinning} onPress={onSpin} />
    </>
  );
}
