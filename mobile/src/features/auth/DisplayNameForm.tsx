import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';
import { useCurrentUser } from '@/shared/session/useSession';
import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/TextField';

import { displayNameSchema, useUpdateDisplayName } from './displayName';

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps): ReactNode {
  const { displayName } = useCurrentUser();
  const update = useUpdateDisplayName();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const submit = handleSubmit((values) => {
    if (!update.isPending) update.mutate(values, { onSuccess: onSaved });
  });

  return (
    <View className="gap-3">
      <TextField
        label="Display name"
        placeholder="Your name"
        icon="person-outline"
        autoComplete="given-name"
        enterKeyHint="done"
        value={field.value}
        error={
          fieldState.error?.message ?? (update.error ? getErrorMessage(update.error) : undefined)
        }
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
      <Button label={submitLabel} isLoading={update.isPending} onPress={submit} />
    </View>
  );
}
