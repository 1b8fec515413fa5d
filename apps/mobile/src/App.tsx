import { Jersey15_400Regular } from '@expo-google-fonts/jersey-15/400Regular';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { FONTS } from './constants/fonts';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

const FONT_ASSETS = {
  [FONTS.pixel]: Jersey15_400Regular,
  [FONTS.regular]: NunitoSans_400Regular,
  [FONTS.bold]: NunitoSans_700Bold,
  [FONTS.extraBold]: NunitoSans_800ExtraBold,
};

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <AppProviders services={services}>
      <StatusBar style="dark" />
      {/* After a font error, text falls back to the system typeface. */}
      {(areFontsLoaded || fontError !== null) && <RootNavigator />}
    </AppProviders>
  );
}
