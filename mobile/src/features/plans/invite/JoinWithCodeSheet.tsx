import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { parseInviteInput } from './inviteCode';

const joinSchema = z.object({
  code: z
    .string()
    .transform(parseInviteInput)
    .pipe(z.string('Enter the 10-character code, or paste the invite link.')),
});

export function JoinWithCodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();

  function openInvite(code: string): void {
    onClose();
    navigation.navigate('JoinPlan', { code });
  }

  return (
    <Sheet title="Join with a code" onClose={onClose}>
      <CodeForm onSubmit={openInvite} />
    </Sheet>
  );
}

// The state lives below the sheet's portal, whose one-render delay would make the input drop keys.
function CodeForm({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submit = handleSubmit(({ code }) => onSubmit(code));
  return (
    <View className="gap-4">
      <Text color="subtle-foreground">Type the code or paste the link that a friend sent you.</Text>
      <TextField
        label="Code or link"
        placeholder="ABCD234XYZ"
        icon="ticket-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
      <Button label="Continue" onPress={submit} />
    </View>
  );
}
