import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { hasDateRange } from '../days';
import { ProposalMap, ProposedDayRow } from './ProposalPreview';
import { useSplitProposal } from './useSplitProposal';

export function SplitSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactNode {
  const { dayCount, minDayCount, maxDayCount, setDayCount, proposedDays, applyProposal } =
    useSplitProposal(plan);

  function applyAndClose(): void {
    applyProposal();
    onClose();
  }

  return (
    <Sheet overline="Preview" title="Split into days" onClose={onClose}>
      <View className="gap-2">
        <ProposalMap days={proposedDays} />
        {/* Above the days, so that it stays in view however many there are. */}
        <View className="my-1 flex-row flex-wrap gap-2">
          {!hasDateRange(plan) && (
            <View className="min-h-[52px] grow flex-row items-center justify-between rounded-full border border-outline bg-card px-1">
              <IconButton
                icon="remove"
                label="Fewer days"
                isDisabled={dayCount <= minDayCount}
                onPress={() => setDayCount(dayCount - 1)}
              />
              <View aria-live="polite" collapsable={false}>
                <Text variant="rowTitle">{formatCount(dayCount, 'day')}</Text>
              </View>
              <IconButton
                icon="add"
                label="More days"
                isDisabled={dayCount >= maxDayCount}
                onPress={() => setDayCount(dayCount + 1)}
              />
            </View>
          )}
          <Button
            label="Use these days"
            icon="checkmark"
            isDisabled={proposedDays.length === 0}
            onPress={applyAndClose}
            className="grow"
          />
        </View>
        {proposedDays.map((proposedDay) => (
          <ProposedDayRow key={proposedDay.day} {...proposedDay} />
        ))}
      </View>
    </Sheet>
  );
}
