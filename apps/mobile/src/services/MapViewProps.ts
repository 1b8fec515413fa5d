import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './LocationService';

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  /** Up to three characters, drawn in white inside the pin. */
  label: string;
  /** Fill colour; it needs a contrast of 4.5 against white. */
  color: string;
  /** Draws the pin larger, with a halo, above the other pins. */
  isEmphasized?: boolean;
  accessibilityLabel: string;
}

/**
 * The viewport fits `pins`, and moves to `pickedCoordinates` when they are set from outside the map.
 * Without `onPickCoordinates` the map does not pan, so a pager or list around it keeps its swipes.
 */
export interface MapViewProps {
  accessibilityLabel: string;
  pins?: readonly MapPin[];
  onPressPin?: (pinId: string) => void;
  pickedCoordinates?: Coordinates | null;
  /** Enables pin-picking mode: the map pans and zooms, and a tap or a pin drag reports a position. */
  onPickCoordinates?: (coordinates: Coordinates) => void;
  /** Must give the map a height. The map clips itself to `borderRadius`. */
  style?: StyleProp<ViewStyle>;
}
