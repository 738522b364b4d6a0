import type { ReactNode } from 'react';

import { getErrorMessage } from '@/shared/api/errorMessages';
import type { SlotResult } from '@/shared/api/types';
import { formatDate } from '@/shared/format/dates';
import { moodLabels, tripLengthLabels } from '@/shared/format/labels';
import { joinDetails } from '@/shared/format/text';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { ListRow } from '@/shared/ui/ListRow';
import { NextPageFooter } from '@/shared/ui/NextPageFooter';
import { Picture } from '@/shared/ui/Picture';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { useSlotResults } from './queries';

interface PastTicketsSheetProps {
  onSelect: (result: SlotResult) => void;
  onSpin: () => void;
  onClose: () => void;
}

export function PastTicketsSheet({ onSelect, onSpin, onClose }: PastTicketsSheetProps): ReactNode {
  const query = useSlotResults();

  function selectResult(result: SlotResult): void {
    onClose();
    onSelect(result);
  }

  function spinReels(): void {
    onClose();
    onSpin();
  }

  return (
    <Sheet overline="Trip slot" title="Past tickets" onClose={onClose}>
      {query.isPending && <RowsSkeleton label="Loading tickets" />}
      {query.isLoadingError && (
        <ErrorState
          title="Couldn’t load tickets"
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      )}
      {query.data?.length === 0 && (
        <EmptyState
          title="No tickets yet"
          message="Every trip you draw is kept here."
          action={{ label: 'Spin now', onPress: spinReels }}
        />
      )}
      {query.data?.map((result) => (
        <ListRow
          key={result.id}
          title={result.region.name}
          subtitle={joinDetails(moodLabels[result.mood], tripLengthLabels[result.tripLength])}
          leading={
            <Picture source={result.video.thumbnailUrl} className="h-12 w-12 rounded-thumbnail" />
          }
          trailing={<Text variant="timestamp">{formatDate(result.createdAt)}</Text>}
          hasDivider
          onPress={() => selectResult(result)}
        />
      ))}
      <NextPageFooter query={query} />
    </Sheet>
  );
}
