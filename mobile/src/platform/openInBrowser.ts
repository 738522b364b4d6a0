import { Linking } from 'react-native';

import { showToast } from '@/shared/ui/toast';

/** Opens a link from a web view. Other schemes are ignored, so that a page cannot start other apps. */
export function openInBrowser(url: string): void {
  if (!/^(https?|mailto|tel):/i.test(url)) return;
  Linking.openURL(url).catch(() => showToast('Couldn’t open that link.', { tone: 'error' }));
}
