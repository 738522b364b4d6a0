import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useUserLocation } from '@/features/places/useUserLocation';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/errorMessages';
import type { Plan } from '@/shared/api/types';
import type { LatLng } from '@/shared/geo/coordinates';
import { OfflineBanner } from '@/shared/sync/OfflineBanner';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { TextField } from '@/shared/ui/TextField';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { PinMap } from './PinMap';
import { useDropPin } from './useDropPin';
import { PlanLoader } from '../detail/PlanLoader';
import { FormSkeleton } from '../FormSkeleton';

function DropPin({ plan, ...props }: RootScreenProps<'DropPin'> & { plan: Plan }): ReactNode {
  const { control, isAdding, error, discardSheet, submitForm } = useDropPin(plan, props);
  const name = useController({ control, name: 'name' });
  const point = useController({ control, name: 'point' });
  const paddingBottom = useBottomPadding();
  const { isLocating, requestLocation } = useUserLocation();
  // Not derived from `plan` on each render, so that another member's edit does not move the camera.
  const [fittedPoints, setFittedPoints] = useState<LatLng[]>(() =>
    plan.items.map((item) => item.place),
  );

  async function pinUserLocation(): Promise<void> {
    const location = await requestLocation();
    if (!location) return;
    point.field.onChange(location);
    setFittedPoints([location]);
  }

  const requestError = error ? getErrorMessage(error) : undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <PinMap
        fittedPoints={fittedPoints}
        point={point.field.value}
        onChange={point.field.onChange}
      />
      <View className="rounded-t-sheet bg-background pt-3" style={{ paddingBottom }}>
        <OfflineBanner />
        <View className="gap-3 px-gutter">
          <View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text role="heading" variant="title">
                Drop a pin
              </Text>
              <TextButton
                label="Use my location"
                icon="locate"
                isDisabled={isLocating}
                onPress={pinUserLocation}
              />
            </View>
            <Text variant="secondary">
              {point.field.value ? 'Tap again to move it.' : 'Zoom in and tap where the place is.'}
            </Text>
          </View>
          <TextField
            label="Place name"
            placeholder="Our guesthouse"
            enterKeyHint="done"
            value={name.field.value}
            error={name.fieldState.error?.message}
            onChangeText={name.field.onChange}
          />
          <FieldError message={point.fieldState.error?.message ?? requestError} />
          <Button label="Add to plan" isLoading={isAdding} onPress={submitForm} />
        </View>
      </View>
      {discardSheet}
    </KeyboardAvoidingView>
  );
}

export function DropPinScreen(props: RootScreenProps<'DropPin'>): ReactNode {
  return (
    <PlanLoader planId={props.route.params.planId} skeleton={<FormSkeleton />}>
      {({ plan }) => <DropPin {...props} plan={plan} />}
    </PlanLoader>
  );
}
