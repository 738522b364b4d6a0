import type { ReactNode } from 'react';

import { useSession } from '@/shared/session/useSession';
import { TextButton } from '@/shared/ui/TextButton';

import { DisplayNameForm } from './DisplayNameForm';
import { IllustratedForm } from './IllustratedForm';

export function ProfileSetupScreen(): ReactNode {
  const { signOut } = useSession();
  return (
    <IllustratedForm
      sceneName="lighthouseBeach"
      scenePosition={{ left: '72%' }}
      overline="One last step"
      title="What should"
      emphasis="friends call you?"
      description="Your name appears next to the places you add to a shared plan."
    >
      <DisplayNameForm submitLabel="Continue" />
      <TextButton label="Use a different email" onPress={signOut} />
    </IllustratedForm>
  );
}
