import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, tones } from '../../theme';
import { abbreviateTemplate, getTemplateTone } from './shiftTemplates';

const NIGHT_COLORS = { color: colors.onBrand, background: colors.brand };

/** A template's abbreviation on its colour: a square, or with fill its share of a cell. */
export function ShiftBadge({ template, templates, fill }) {
  const tone = getTemplateTone(template);
  const { color, background } = tone === 'neutral' ? NIGHT_COLORS : tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        fill ? styles.fill : styles.square,
        { backgroundColor: background },
      ]}
    >
      <AppText variant="label" numberOfLines={1} style={{ color }}>
        {abbreviateTemplate(template, templates)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  fill: { flexGrow: 1 },
  square: { width: 40, height: 40, borderRadius: radii.field },
});
