import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { FONTS } from '../../constants/fonts';
import { RADIUS } from '../../constants/spacing';
import type { MapPin } from '../MapViewProps';

/** The tip of the pin is at the bottom centre of this box. Android clips a marker to it. */
export const MAP_PIN_SIZE = { width: 52, height: 54 };

const HEAD_DIAMETER = 36;
const EMPHASIZED_HEAD_DIAMETER = 42;
const TIP_SIZE = 9;
const TIP_OVERLAP = 2;

type MapPinGraphicProps = Partial<Pick<MapPin, 'label' | 'color' | 'isEmphasized'>>;

/** Without props, it is the pin of a picked position. */
export function MapPinGraphic({
  label,
  color = COLORS.primary,
  isEmphasized,
}: MapPinGraphicProps): ReactNode {
  const diameter = isEmphasized ? EMPHASIZED_HEAD_DIAMETER : HEAD_DIAMETER;
  return (
    <View collapsable={false} style={styles.pin}>
      {isEmphasized && <View style={[styles.halo, { backgroundColor: color }]} />}
      <View style={styles.tip} />
      <View style={[styles.head, { width: diameter, height: diameter, backgroundColor: color }]}>
        {label ? (
          <Text allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        ) : (
          <View style={styles.dot} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...MAP_PIN_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  halo: {
    position: 'absolute',
    top: 0,
    width: MAP_PIN_SIZE.width,
    height: MAP_PIN_SIZE.width,
    borderRadius: RADIUS.pill,
    opacity: 0.35,
  },
  tip: {
    position: 'absolute',
    bottom: 0,
    borderWidth: TIP_SIZE,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: COLORS.surface,
  },
  head: {
    marginBottom: TIP_SIZE - TIP_OVERLAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.surface,
  },
  label: { fontFamily: FONTS.pixel, fontSize: 20, color: COLORS.onPrimary },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: COLORS.surface },
});
