import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GlyphButton } from '../../../components/GlyphButton';
import { useSnackbar } from '../../../components/useSnackbar';
import { COLORS } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useServices } from '../../../services/useServices';
import { useErrorSnackbar } from '../../sync/useErrorSnackbar';

export function CopyableValue({ label, value }: { label: string; value: string }): ReactNode {
  const { clipboard, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  async function copyValue(): Promise<void> {
    await clipboard.copyText(value);
    haptics.playFeedback('selection');
    showSnackbar('Copied');
  }

  return (
    <View style={styles.box}>
      <View style={styles.text}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="bodyStrong" selectable>
          {value}
        </AppText>
      </View>
      <GlyphButton
        glyph="content-copy"
        accessibilityLabel={`Copy ${label}`}
        onPress={() => copyValue().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.track,
  },
  text: { flex: 1 },
});
