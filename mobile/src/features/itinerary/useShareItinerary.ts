import * as Clipboard from 'expo-clipboard';

import { useServices } from '@/platform/services';
import type { Plan } from '@/shared/api/types';
import { showToast } from '@/shared/ui/toast';

import { formatItinerary } from './formatItinerary';

/** Returns a function that opens the system share sheet, or copies the text if that fails. */
export function useShareItinerary(): (plan: Plan) => Promise<void> {
  const { shareText } = useServices();
  return async (plan) => {
    const itinerary = formatItinerary(plan);
    try {
      await shareText(itinerary);
    } catch {
      await Clipboard.setStringAsync(itinerary);
      showToast('Itinerary copied', { description: 'Couldn’t open the share sheet.' });
    }
  };
}
