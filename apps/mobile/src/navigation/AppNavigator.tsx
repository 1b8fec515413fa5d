import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { FarmFormScreen } from '../features/farms/FarmFormScreen';
import { FarmHomeScreen } from '../features/farms/FarmHomeScreen';
import { FarmListScreen } from '../features/farms/FarmListScreen';
import { InviteMemberScreen } from '../features/members/InviteMemberScreen';
import { AdviceExplanationScreen } from '../features/risk/AdviceExplanationScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { CreditsScreen } from '../features/settings/CreditsScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { EditNameScreen } from '../features/settings/EditNameScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SyncStatusScreen } from '../features/sync/SyncStatusScreen';
import { UnitDetailScreen } from '../features/units/UnitDetailScreen';
import { UnitFormScreen } from '../features/units/UnitFormScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The screens of a signed-in user. */
export function AppNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      // A host per screen gives dialogs that screen's contexts, and hides them with the screen.
      screenLayout={({ children }) => <Portal.Host>{children}</Portal.Host>}
    >
      <Stack.Screen name="FarmList" component={FarmListScreen} />
      <Stack.Screen name="FarmHome" component={FarmHomeScreen} />
      <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
      <Stack.Screen name="AdviceExplanation" component={AdviceExplanationScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Group
        screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom', animationDuration: 300 }}
      >
        <Stack.Screen name="FarmForm" component={FarmFormScreen} />
        <Stack.Screen name="UnitForm" component={UnitFormScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="EditName" component={EditNameScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
