import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MODULES } from '../../config/modules';
import { colors, sizes, spacing } from '../../theme';

/** A checkbox for each module, in two columns; onToggle receives the module's name. */
export function ModuleChecklist({ modules, onToggle }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {MODULES.map(({ name }) => {
        const isChecked = modules.includes(name);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onToggle(name)}
            style={styles.cell}
          >
            <View style={[styles.box, isChecked && styles.checkedBox]}>
              {isChecked && (
                <Check
                  size={sizes.smallIcon}
                  strokeWidth={3}
                  color={colors.onBrand}
                />
              )}
            </View>
            <AppText
              variant={isChecked ? 'title' : 'body'}
              style={styles.label}
            >
              {t(`modules.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '50%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.slate,
  },
  checkedBox: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flex: 1 },
});
