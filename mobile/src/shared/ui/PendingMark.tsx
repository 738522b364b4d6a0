import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** Marks a row with a write in the queue. Its accessible name says the same in words. */
export function PendingMark(): ReactNode {
  return <Icon name="cloud-upload-outline" size={15} color="brand" />;
}
