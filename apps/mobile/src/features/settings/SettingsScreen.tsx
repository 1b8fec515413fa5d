import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AlertSettingsCard } from './AlertSettingsCard';
import { SignOutRow } from './SignOutRow';
import { SyncStatusRow } from './SyncStatusRow';
import { UnitSystemCard } from './UnitSystemCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { config } = useServices();
  const user = useCurrentUser();

  return (
    <Screen title="Settings">
      <ScrollContent>
        <OfflineBanner />
        <Card>
          <ListRow
            sprite="logo"
            title={user.displayName || 'Add your name'}
            subtitle={user.email}
            onPress={() => navigation.navigate('EditName')}
          />
        </Card>
        <UnitSystemCard />
        <AlertSettingsCard />
        <Card>
          <SyncStatusRow />
          <Divider />
          <ListRow
            glyph="lock-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Divider />
          <ListRow glyph="book-open-outline" title="Credits" onPress={() => navigation.navigate('Credits')} />
        </Card>
        <Card>
          <SignOutRow />
          <Divider />
          <ListRow
            glyph="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <AppText variant="caption" align="center">{`RowRose ${config.appVersion}`}</AppText>
      </ScrollContent>
    </Screen>
  );
}
