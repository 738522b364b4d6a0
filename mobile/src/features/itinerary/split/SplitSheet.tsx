import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import { hasDateRange } from '../days';
import { ProposalMap, ProposedDayRow } from './ProposalPreview';
import { useSplitProposal } from './useSplitProposal';
import { DayCountStepper } from '../DayCountStepper';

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
            <DayCountStepper
              value={dayCount}
              min={minDayCount}
              max={maxDayCount}
              onChange={setDayCount}
            />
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
