import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DisplayNameForm } from '@/features/auth/DisplayNameForm';
import { mapsAppNames } from '@/features/places/mapLinks';
import { PreferredMapsAppSheet } from '@/features/places/PreferredMapsAppSheet';
import { usePreferredMapsApp } from '@/features/places/usePreferredMapsApp';
import { useCurrentUser } from '@/shared/session/useSession';
import { Headline } from '@/shared/ui/Headline';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { Sheet } from '@/shared/ui/Sheet';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';

type SheetName = 'displayName' | 'mapsApp' | 'signOut' | 'deleteAccount';

function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="rounded-card border border-outline bg-card px-3 py-1">{children}</View>;
}

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser();
  const { mapsApp } = usePreferredMapsApp();
  const paddingBottom = useBottomPadding();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setSheetName(null);
  }

  const chevron = <Icon name="chevron-forward" size={18} color="subtle-foreground" />;
  return (
    <Screen>
      <TopBar />
      <ScrollView>
        <View className="gap-3 px-gutter" style={{ paddingBottom }}>
          <Headline overline="Account" title="Your" emphasis="profile" />
          <ProfileCard user={user} />
          <RowGroup>
            <ListRow
              icon="person-outline"
              title="Edit name"
              subtitle="Shown to friends in shared plans"
              trailing={chevron}
              hasDivider
              onPress={() => setSheetName('displayName')}
            />
            <ListRow
              icon="navigate-outline"
              title="Preferred maps app"
              subtitle={mapsApp ? mapsAppNames[mapsApp] : 'Ask me next time'}
              trailing={chevron}
              onPress={() => setSheetName('mapsApp')}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              icon="log-out-outline"
              title="Sign out"
              hasDivider
              onPress={() => setSheetName('signOut')}
            />
            <ListRow
              icon="trash-outline"
              title="Delete account"
              isDestructive
              onPress={() => setSheetName('deleteAccount')}
            />
          </RowGroup>
        </View>
      </ScrollView>
      {sheetName === 'displayName' && (
        <Sheet title="Edit name" onClose={closeSheet}>
          <DisplayNameForm submitLabel="Save" onSaved={closeSheet} />
        </Sheet>
      )}
      {sheetName === 'mapsApp' && <PreferredMapsAppSheet onClose={closeSheet} />}
      {sheetName === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheetName === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
