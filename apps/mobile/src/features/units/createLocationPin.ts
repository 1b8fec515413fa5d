import type { VineyardUnit } from '../../api/types';
import { TONES } from '../../constants/colors';
import type { MapPin } from '../../services/MapViewProps';

/** Returns a grey pin with the unit's initial, which implies no risk level. */
export function createLocationPin({ id, name, lat, lon }: VineyardUnit): MapPin {
  const [initial = ''] = name;
  return {
    id,
    coordinates: { lat, lon },
    label: initial.toUpperCase(),
    color: TONES.unknown.solid,
    accessibilityLabel: name,
  };
}
