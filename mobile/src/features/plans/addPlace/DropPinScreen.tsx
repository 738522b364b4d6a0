import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlacesMap } from '@/features/places/PlacesMap';
import type { RootScreenProps } from '@/navigation/routes';
import type { MapPin } from '@/platform/map/types';
import { getErrorMessage } from '@/shared/api/errorMessages';
import type { Plan } from '@/shared/api/types';
import type { LatLng } from '@/shared/geo/coordinates';
import { OfflineBanner } from '@/shared/sync/OfflineBanner';
import { MIN_TOUCH_TARGET, palettes, radii } from '@/shared/theme/tokens';
import { BackButton } from '@/shared/ui/BackButton';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { useDropPin } from './useDropPin';
import { PlanLoader } from '../detail/PlanLoader';
import { FormSkeleton } from '../FormSkeleton';

interface PinMapProps {
  plan: Plan;
  point: LatLng | null;
  onChange: (point: LatLng) => void;
}

const newPin = {
  id: 'new',
  label: 'Your pin',
  icon: 'pin',
  color: palettes.light.brand,
  isSelected: true,
} satisfies Partial<MapPin>;

function PinMap({ plan, point, onChange }: PinMapProps): ReactNode {
  const { top } = useSafeAreaInsets();
  // Fixed at mount, so that another member's edit does not move the camera.
  const [fittedPoints] = useState(() => plan.items.map((item) => item.place));

  function movePin(newPoint: LatLng): void {
    Keyboard.dismiss();
    onChange(newPoint);
  }

  return (
    <View className="flex-1" style={{ marginBottom: -radii.sheet }}>
      <PlacesMap
        label="Map for the pin"
        pins={point ? [{ ...newPin, ...point }] : []}
        fittedPoints={fittedPoints}
        insets={{ top: top + MIN_TOUCH_TARGET, bottom: radii.sheet }}
        onPress={movePin}
      />
      <View className="absolute left-3.5" style={{ top: top + 4 }}>
        <BackButton variant="floating" />
      </View>
    </View>
  );
}

function DropPin({ plan, ...props }: RootScreenProps<'DropPin'> & { plan: Plan }): ReactNode {
  const { control, isAdding, error, discardSheet, submitForm } = useDropPin(plan, props);
  const name = useController({ control, name: 'name' });
  const point = useController({ control, name: 'point' });
  const paddingBottom = useBottomPadding();
  const requestError = error ? getErrorMessage(error) : undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <PinMap plan={plan} point={point.field.value} onChange={point.field.onChange} />
      <View className="rounded-t-sheet bg-background pt-3" style={{ paddingBottom }}>
        <OfflineBanner />
        <View className="gap-3 px-gutter pt-1.5">
          <View>
            <Text role="heading" variant="title">
              Drop a pin
            </Text>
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
