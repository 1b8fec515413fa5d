import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { LAYOUT } from '../../constants/layout';
import { SPACING } from '../../constants/spacing';
import { formatAge } from '../../formatting/dates';
import { useServices } from '../../services/useServices';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The forecast's age, and the link that its CC BY 4.0 licence requires beside the data. */
export function ForecastAttribution({ fetchedAt, now }: { fetchedAt: string | null; now: Date }): ReactNode {
  const { linking } = useServices();
  const showError = useErrorSnackbar();
  return (
    <Touchable
      role="link"
      onPress={() => linking.openUrl(OPEN_METEO_URL).catch(showError)}
      style={styles.link}
    >
      <AppText variant="caption" align="center">
        {fetchedAt && `Updated ${formatAge(fetchedAt, now)}\n`}
        <AppText variant="caption" color="primary" style={styles.underlined}>
          Weather data by Open-Meteo.com
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: LAYOUT.touchTarget, justifyContent: 'center', marginVertical: -SPACING.xs },
  underlined: { textDecorationLine: 'underline' },
});
