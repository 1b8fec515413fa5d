import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Farm } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Scene } from '../../components/Scene';
import { Sprite } from '../../components/Sprite';
import { useTitleVariant } from '../../components/useTitleVariant';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';
import { formatAge } from '../../formatting/dates';
import { formatCount, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import { useUnitRiskSummaries } from '../risk/useUnitRiskSummaries';
import { FarmToolbar } from './FarmToolbar';
import { getFarmConditions } from './getFarmConditions';

const TALL_SCENE_HEIGHT = 200;
/** Approximate width of the temperature beside the name. */
const TEMPERATURE_WIDTH = 84;

export function FarmHeader({ farm }: { farm: Farm }): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const now = useNow();
  const { formatArea, formatTemperature } = useFormatters();
  const titleVariant = useTitleVariant(farm.name, TEMPERATURE_WIDTH);
  const units = useUnitRiskSummaries(farm.id) ?? [];
  const { sky, isDormant, airTempC, computedAt } = getFarmConditions(units, now);

  const toolbarTop = insets.top + SPACING.md;
  const minSceneHeight = toolbarTop + LAYOUT.glassButtonSize + SPACING.md + RADIUS.sheet;
  const isTallWindow = windowHeight >= LAYOUT.minTallWindowHeight;
  const totalAreaHa = units.reduce((sum, { unit }) => sum + unit.areaHa, 0);
  const details = joinDetails([
    formatCount(units.length, 'unit'),
    formatArea(totalAreaHa),
    computedAt && `Advice from ${formatAge(computedAt, now)}`,
  ]);

  return (
    <View>
      {isFocused && sky === 'night' && <StatusBar style="light" />}
      <Scene
        height={Math.max(minSceneHeight, isTallWindow ? TALL_SCENE_HEIGHT : 0)}
        anchor={isTallWindow ? 'top' : 'center'}
        sky={sky}
        isDormant={isDormant}
      />
      <View style={[styles.toolbar, { top: toolbarTop }]}>
        <FarmToolbar farm={farm} />
      </View>
      <View style={styles.titleSheet}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={titleVariant}
            style={styles.name}
            color="primary"
            maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}
          >
            {farm.name}
          </AppText>
          {airTempC !== null && (
            <View
              accessible
              aria-label={`Temperature now, ${formatTemperature(airTempC)}`}
              style={styles.temperature}
            >
              <Sprite name="temperature" size={24} />
              <AppText variant="title" color="text" maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}>
                {formatTemperature(airTempC)}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="caption">
          {units.length > 0 ? details : joinDetails([farm.region, 'No units yet'])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  titleSheet: {
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.background,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
  temperature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
