import type { Plan } from '@/shared/api/types';
import { useShareText } from '@/shared/ui/useShareText';

import { formatItinerary } from './formatItinerary';

export function useShareItinerary(): (plan: Plan) => Promise<void> {
  const shareText = useShareText();
  return (plan) =>
    shareText({ message: formatItinerary(plan), fallbackNotice: 'Itinerary copied' });
}
