import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MODULES } from '../../config/modules';
import { useAccess } from '../../hooks/useAccess';
import { colors, radii, spacing } from '../../theme';

const TILE_MARGIN = 5;

/** Three columns, except where fewer leave no gap in the last row. */
function getCellWidth(moduleCount) {
  return { 1: '100%', 2: '50%', 4: '50%' }[moduleCount] ?? '33.33%';
}

export function ModuleGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule } = useAccess();
  const modules = MODULES.filter(module => hasModule(module.name));
  const isSingle = modules.length === 1;
  const cellStyle = [styles.cell, { width: getCellWidth(modules.length) }];
  return (
    <View style={styles.grid}>
      {modules.map(({ name, route, icon: Icon, color }) => (
        <View key={name} style={cellStyle}>
          <Card
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, isSingle && styles.singleTile]}
          >
            <View style={[styles.icon, { backgroundColor: colors[color] }]}>
              <Icon size={20} color={colors.onBrand} />
            </View>
            <AppText
              variant={isSingle ? 'heading' : 'label'}
              style={isSingle ? styles.singleLabel : styles.label}
            >
              {t(`modules.${name}`)}
            </AppText>
            {isSingle && (
              <ChevronRight size={20} color={colors.textSecondary} />
            )}
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  singleTile: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { textAlign: 'center' },
  singleLabel: { flex: 1 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
