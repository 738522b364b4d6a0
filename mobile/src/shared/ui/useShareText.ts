import * as Clipboard from 'expo-clipboard';

import { useServices } from '@/platform/services';

import { showToast } from './toast';

interface ShareRequest {
  message: string;
  /** What is copied if the share sheet fails. The default is `message`. */
  fallbackText?: string;
  /** The toast that confirms the copy. */
  fallbackNotice: string;
}

/** Returns a function that opens the system share sheet, or uses the clipboard if that fails. */
export function useShareText(): (request: ShareRequest) => Promise<void> {
  const { shareText } = useServices();
  return async ({ message, fallbackText, fallbackNotice }) => {
    const clipboardText = fallbackText ?? message;
    try {
      await shareText(message);
    } catch {
      await Clipboard.setStringAsync(clipboardText);
      showToast(fallbackNotice, { description: 'Couldn’t open the share sheet.' });
    }
  };
}
