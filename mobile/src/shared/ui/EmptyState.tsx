import type { ReactNode } from 'react';

import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import type { IconName } from './Icon';
import { SceneFan, type SceneFanProps } from './SceneFan';

interface EmptyStateProps extends Partial<SceneFanProps> {
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  title,
  message,
  action,
  sceneNames = ['bridgeDusk', 'lighthouseBeach', 'teaTerraces'],
}: EmptyStateProps): ReactNode {
  return (
    <CenteredMessage
      illustration={<SceneFan sceneNames={sceneNames} />}
      title={title}
      message={message}
    >
      {action && <Button {...action} className="min-w-[150px] px-7" />}
    </CenteredMessage>
  );
}
