import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { Touchable } from '../../components/Touchable';
import { MODULES } from '../../config/modules';
import { sizes, spacing } from '../../theme';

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
            <Checkbox isChecked={isChecked} />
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
  label: { flex: 1 },
});
