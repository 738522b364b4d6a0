import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { formatCount } from '@/shared/format/text';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import { syncActions, type SyncState } from './store';

/** Names the writes that the server refused. Unlike a toast, it waits until the user has seen it. */
export function RejectionNotice(): ReactNode {
  const dispatch = useDispatch();
  const rejections = useSelector((state: SyncState) => state.rejections);
  if (rejections.length === 0) return null;

  const changeCount = rejections.flatMap(({ descriptions }) => descriptions).length;
  return (
    <View role="alert" className="mx-gutter my-1.5 rounded-row bg-brand-subtle pb-1 pl-3.5">
      <View className="flex-row items-center gap-2.5">
        <Icon name="alert-circle" size={20} color="destructive" />
        <Text variant="label" color="destructive" className="flex-1">
          {`${formatCount(changeCount, 'change')} couldn’t be saved`}
        </Text>
        <IconButton
          icon="close"
          iconSize={18}
          label="Dismiss unsaved changes"
          onPress={() => dispatch(syncActions.dismissRejections())}
        />
      </View>
      <ScrollView tabIndex={0} className="max-h-32 grow-0">
        {rejections.map(({ id, reason, descriptions }) => (
          <View key={id} className="gap-1.5 pb-2 pr-3.5">
            <Text variant="secondary" color="foreground">
              {reason}
            </Text>
            <View className="gap-0.5 border-l-2 border-destructive pl-2.5">
              {descriptions.map((description, index) => (
                <Text key={index} selectable variant="secondary">
                  {description}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
