import type { ReactNode } from 'react';

import { Icon } from '@/shared/ui/Icon';

/** Marks an item with a write in the queue. The row's accessible name says the same in words. */
export function PendingMark(): ReactNode {
  return <Icon name="cloud-upload-outline" size={15} color="brand" />;
}
