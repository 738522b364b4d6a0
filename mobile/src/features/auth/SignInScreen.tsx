import type { ReactNode } from 'react';

import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { IllustratedForm } from './IllustratedForm';
import { useSignInForm } from './useSignInForm';

export function SignInScreen(): ReactNode {
  const { email, error, isSubmitting, setEmail, submit } = useSignInForm();
  return (
    <IllustratedForm
      sceneName="craterSunrise"
      overline="SeenThere"
      title="Seen it in a video?"
      emphasis="Go there."
      description="Every place from the travel videos you love, on one map you share with friends."
    >
      <TextField
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        error={error}
        onChangeText={setEmail}
        onSubmitEditing={submit}
      />
      <Button
        label="Email me a code"
        trailingIcon="arrow-forward"
        isLoading={isSubmitting}
        onPress={submit}
        className="mt-3"
      />
      <Text variant="secondary" className="mb-2 mt-4 text-center">
        No password needed.
      </Text>
    </IllustratedForm>
  );
}
