import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { ArticleScreen } from '../features/assistant/ArticleScreen';
import { ArticleListScreen } from '../features/assistant/ArticleListScreen';
import { AssistantScreen } from '../features/assistant/AssistantScreen';
import { FarmFormScreen } from '../features/farms/FarmFormScreen';
import { FarmHomeScreen } from '../features/farms/FarmHomeScreen';
import { FarmListScreen } from '../features/farms/FarmListScreen';
import { InfectionScreen } from '../features/infections/InfectionScreen';
import { SeasonTimelineScreen } from '../features/infections/SeasonTimelineScreen';
import { InviteMemberScreen } from '../features/members/InviteMemberScreen';
import { ReportScreen } from '../features/reports/ReportScreen';
import { AdviceExplanationScreen } from '../features/risk/AdviceExplanationScreen';
import { ScanImportScreen } from '../features/scans/ScanImportScreen';
import { ScoutingDetailScreen } from '../features/scoutings/ScoutingDetailScreen';
import { ScoutingFormScreen } from '../features/scoutings/ScoutingFormScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { CreditsScreen } from '../features/settings/CreditsScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { EditNameScreen } from '../features/settings/EditNameScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StationDetailScreen } from '../features/stations/StationDetailScreen';
import { StationImportScreen } from '../features/stations/StationImportScreen';
import { StationLinkScreen } from '../features/stations/StationLinkScreen';
import { StationSettingsScreen } from '../features/stations/StationSettingsScreen';
import { StationsScreen } from '../features/stations/StationsScreen';
import { SyncStatusScreen } from '../features/sync/SyncStatusScreen';
import { TreatmentDetailScreen } from '../features/treatments/TreatmentDetailScreen';
import { TreatmentFormScreen } from '../features/treatments/TreatmentFormScreen';
import { UnitDetailScreen } from '../features/units/UnitDetailScreen';
import { UnitFormScreen } from '../features/units/UnitFormScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The screens of a signed-in user. */
export function AppNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // Horizontal drags away from the screen's edge belong to the pager, the charts and the map.
        fullScreenGestureEnabled: false,
      }}
      // A host per screen gives dialogs that screen's contexts, and hides them with the screen.
      screenLayout={({ children }) => <Portal.Host>{children}</Portal.Host>}
    >
      <Stack.Screen name="FarmList" component={FarmListScreen} />
      <Stack.Screen name="FarmHome" component={FarmHomeScreen} />
      <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
      <Stack.Screen name="TreatmentDetail" component={TreatmentDetailScreen} />
      <Stack.Screen name="ScoutingDetail" component={ScoutingDetailScreen} />
      <Stack.Screen name="Infection" component={InfectionScreen} />
      <Stack.Screen name="SeasonTimeline" component={SeasonTimelineScreen} />
      <Stack.Screen name="AdviceExplanation" component={AdviceExplanationScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Stations" component={StationsScreen} />
      <Stack.Screen name="StationDetail" component={StationDetailScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="ArticleList" component={ArticleListScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: 300,
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="FarmForm" component={FarmFormScreen} />
        <Stack.Screen name="UnitForm" component={UnitFormScreen} />
        <Stack.Screen name="TreatmentForm" component={TreatmentFormScreen} />
        <Stack.Screen name="ScoutingForm" component={ScoutingFormScreen} />
        <Stack.Screen name="StationLink" component={StationLinkScreen} />
        <Stack.Screen name="ScanImport" component={ScanImportScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="EditName" component={EditNameScreen} />
        <Stack.Screen name="StationSettings" component={StationSettingsScreen} />
        <Stack.Screen name="StationImport" component={StationImportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
