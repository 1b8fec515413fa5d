import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Farm } from '../../api/types';
import { GlassButton } from '../../components/GlassButton';
import { Glyph } from '../../components/Glyph';
import { MenuSheet } from '../../components/MenuSheet';
import { Sprite } from '../../components/Sprite';
import { SPACING } from '../../constants/spacing';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFarmPermissions } from '../members/useFarmPermissions';

export function FarmToolbar({ farm }: { farm: Farm }): ReactNode {
  const navigation = useAppNavigation();
  const farmId = farm.id;
  const { canManageFarm, canManageDataSources } = useFarmPermissions(farmId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>
        <GlassButton accessibilityLabel="Back" onPress={() => navigation.goBack()}>
          <Glyph name="chevron-left" size={32} />
        </GlassButton>
      </View>
      <GlassButton accessibilityLabel="Stations" onPress={() => navigation.navigate('Stations', { farmId })}>
        <Sprite name="station" />
      </GlassButton>
      <GlassButton
        accessibilityLabel="Assistant"
        onPress={() => navigation.navigate('Assistant', { farmId })}
      >
        <Sprite name="assistant" />
      </GlassButton>
      <GlassButton accessibilityLabel="Farm menu" onPress={() => setIsMenuOpen(true)}>
        <Glyph name="dots-horizontal" />
      </GlassButton>
      <MenuSheet
        isVisible={isMenuOpen}
        title={farm.name}
        onDismiss={() => setIsMenuOpen(false)}
        items={[
          canManageFarm && {
            title: 'Add unit',
            sprite: 'location',
            onPress: () => navigation.navigate('UnitForm', { farmId }),
          },
          canManageDataSources && {
            title: 'Import a scan',
            sprite: 'scan',
            onPress: () => navigation.navigate('ScanImport', { farmId }),
          },
          {
            title: canManageFarm ? 'Edit farm and members' : 'Farm details and members',
            sprite: 'vineRipening',
            onPress: () => navigation.navigate('FarmForm', { farmId }),
          },
          { title: 'Settings', glyph: 'tune-variant', onPress: () => navigation.navigate('Settings') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm },
  leading: { flex: 1 },
});
