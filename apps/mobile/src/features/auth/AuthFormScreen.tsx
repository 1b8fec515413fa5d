import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeyboardContent } from '../../components/forms/KeyboardContent';
import { Screen } from '../../components/Screen';
import { Sprite } from '../../components/Sprite';
import type { SpriteName } from '../../constants/art';
import { SPACING } from '../../constants/spacing';
import { AuthSubmitButton } from './AuthSubmitButton';
import type { AuthSubmission } from './useAuthSubmission';

interface AuthFormScreenProps {
  title: string;
  sprite: SpriteName;
  introduction: string;
  submitLabel: string;
  submission: AuthSubmission;
  children: ReactNode;
}

export function AuthFormScreen({
  title,
  sprite,
  introduction,
  submitLabel,
  submission,
  children,
}: AuthFormScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <KeyboardContent footer={<AuthSubmitButton label={submitLabel} submission={submission} />}>
        <View style={styles.introduction}>
          <Sprite name={sprite} size={96} style={styles.sprite} />
          <AppText color="secondary" align="center">
            {introduction}
          </AppText>
        </View>
        {children}
      </KeyboardContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md, paddingVertical: SPACING.md },
  sprite: { alignSelf: 'center' },
});
