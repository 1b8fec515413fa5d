import type { Scouting } from '../../api/types';
import type { TextColor } from '../../components/AppText';
import type { SpriteName } from '../../constants/art';
import { getDiseaseName } from '../../formatting/diseases';
import { capitalizeFirstLetter } from '../../formatting/text';

interface Finding {
  title: string;
  titleColor?: TextColor;
  sprite: SpriteName;
}

export function describeFinding({ disease, symptoms }: Pick<Scouting, 'disease' | 'symptoms'>): Finding {
  const subject = disease === 'other' ? 'other symptoms' : getDiseaseName(disease);
  return symptoms
    ? { title: `${capitalizeFirstLetter(subject)} found`, titleColor: 'high', sprite: 'leafSymptoms' }
    : { title: `No ${subject} seen`, sprite: 'leafHealthy' };
}
