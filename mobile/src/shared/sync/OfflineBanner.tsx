import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/text';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useIsSmallScreen } from '@/shared/ui/useIsSmallScreen';

import { RejectionNotice } from './RejectionNotice';
import { useIsOffline, useSyncStatus } from './useSyncStatus';

function OfflineStatus(): ReactNode {
  const { pendingCount } = useSyncStatus();
  const idleDetail = useIsSmallScreen() ? 'changes sync later' : 'changes sync when you’re back';
  const detail =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting to sync` : idleDetail;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mx-gutter my-1.5 min-h-10 flex-row items-center gap-2.5 rounded-row bg-subtle px-3.5 py-2"
    >
      <Icon name="cloud-offline-outline" size={20} />
      <Text variant="secondary" color="foreground" className="flex-1">
        <Text variant="label">Offline</Text>
        {` · ${detail}`}
      </Text>
    </View>
  );
}

/** Shows the offline state and any rejected writes. It takes its own row, so it covers nothing. */
export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && <OfflineStatus />}
      <RejectionNotice />
    </>
  );
}
