import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePopularRegions } from '@/features/regions/queries';
import type { SlotResult } from '@/shared/api/types';

import { useCreateSlotResult } from './queries';
import { createReels, REEL_COUNT, REEL_STOP_MS, type ReelContent } from './reels';

interface Draw {
  result: SlotResult;
  stoppedReelCount: number;
}

interface Slot {
  reels: (ReelContent & { isSpinning: boolean })[];
  /** The result, once every reel has stopped. */
  ticket: SlotResult | null;
  isSpinning: boolean;
  error: Error | null;
  spinReels: () => void;
  showTicket: (result: SlotResult) => void;
}

export function useSlot(): Slot {
  const isMotionReduced = useReducedMotion();
  const { data: regions = [] } = usePopularRegions();
  const { mutate, reset, isPending, error } = useCreateSlotResult();
  const [draw, setDraw] = useState<Draw | null>(null);
  const ticket = draw?.stoppedReelCount === REEL_COUNT ? draw.result : null;

  useEffect(() => {
    if (!draw || draw.stoppedReelCount === REEL_COUNT) return;
    const timeoutId = setTimeout(() => {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      setDraw({ ...draw, stoppedReelCount: draw.stoppedReelCount + 1 });
    }, REEL_STOP_MS);
    return () => clearTimeout(timeoutId);
  }, [draw]);

  useEffect(() => {
    if (ticket) AccessibilityInfo.announceForAccessibility(`Your ticket to ${ticket.region.name}`);
  }, [ticket]);

  function spinReels(): void {
    const stoppedReelCount = isMotionReduced ? REEL_COUNT : 0;
    setDraw(null);
    mutate(undefined, { onSuccess: (result) => setDraw({ result, stoppedReelCount }) });
  }

  function showTicket(result: SlotResult): void {
    reset();
    setDraw({ result, stoppedReelCount: REEL_COUNT });
  }

  const regionNames = regions.map(({ name }) => name);
  const reels = createReels(regionNames, draw?.result ?? null).map((reel, index) => ({
    ...reel,
    isSpinning: draw ? index > draw.stoppedReelCount : isPending && !isMotionReduced,
  }));
  const isSpinning = isPending || (draw !== null && ticket === null);

  return { reels, ticket, isSpinning, error, spinReels, showTicket };
}
