import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { IconButton } from '@/shared/ui/IconButton';

import { DayChips } from './DayChips';
import { toDayParam, useDayFilter } from './dayFilter';
import { ItemSheet } from './item/ItemSheet';
import { ItemList } from './list/ItemList';
import { PlanMapLayout } from './map/PlanMapLayout';
import { PlanFooter } from './PlanFooter';
import { PlanHeader } from './PlanHeader';
import { PlanLoader, type LoadedPlan } from './PlanLoader';
import { PlanSheets, type PlanSheetName } from './PlanSheets';
import { PlanSkeleton } from './PlanSkeleton';

function PlanDetail(loadedPlan: LoadedPlan): ReactNode {
  const { plan } = loadedPlan;
  const navigation = useNavigation();
  const [filter, setFilter] = useDayFilter(plan);
  const [openPlaceId, setOpenPlaceId] = useState<string | null>(null);
  const [sheetName, setSheetName] = useState<PlanSheetName | null>(null);
  const day = toDayParam(filter);

  const actions = (
    <>
      <IconButton
        icon="expand-outline"
        iconSize={20}
        label="Full-screen map"
        variant="floating"
        onPress={() => navigation.navigate('PlanMap', { planId: plan.id, day })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Plan options"
        variant="floating"
        onPress={() => setSheetName('menu')}
      />
    </>
  );
  const header = (
    <>
      <PlanHeader plan={plan} onOpenMembers={() => setSheetName('members')} />
      <DayChips plan={plan} filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <PlanMapLayout
      mapSize="header"
      actions={actions}
      plan={plan}
      filter={filter}
      selectedPlaceId={openPlaceId}
      onPinPress={setOpenPlaceId}
    >
      <ItemList
        {...loadedPlan}
        filter={filter}
        header={header}
        footer={<PlanFooter plan={plan} day={day} />}
        onOpenItem={setOpenPlaceId}
        onSplit={() => setSheetName('split')}
      />
      {openPlaceId && (
        <ItemSheet plan={plan} placeId={openPlaceId} onClose={() => setOpenPlaceId(null)} />
      )}
      {sheetName && <PlanSheets plan={plan} day={day} name={sheetName} onChange={setSheetName} />}
    </PlanMapLayout>
  );
}

export function PlanScreen({ route }: RootScreenProps<'Plan'>): ReactNode {
  const { planId } = route.params;
  return (
    <PlanLoader planId={planId} skeleton={<PlanSkeleton mapSize="header" />}>
      {(loadedPlan) => <PlanDetail key={planId} {...loadedPlan} />}
    </PlanLoader>
  );
}
