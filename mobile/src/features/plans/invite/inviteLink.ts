import * as Clipboard from 'expo-clipboard';

import { showToast } from '@/shared/ui/toast';

export function getInviteLink(apiUrl: string, inviteCode: string): string {
  return `${apiUrl}/join/${inviteCode}`;
}

export async function copyInviteLink(link: string): Promise<void> {
  await Clipboard.setStringAsync(link);
  showToast('Invite link copied', { tone: 'success' });
}
