import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, radii, shadows, spacing, typography } from '../../theme';
import { formatNumber } from '../../utils/format';

const COUNTS = [
  {
    name: 'criticalStock',
    icon: TriangleAlert,
    color: 'danger',
    route: { name: 'Stock', params: { critical: true } },
    isPermitted: access => access.hasModule('stock'),
  },
  {
    name: 'pendingApprovals',
    icon: ClipboardCheck,
    color: 'warning',
    route: { name: 'Production', params: { tab: 'approvals' } },
    isPermitted: access => access.canApprove,
  },
  {
    name: 'openFaults',
    icon: Wrench,
    color: 'danger',
    route: { name: 'Machines', params: { tab: 'faults' } },
    isPermitted: access => access.hasModule('machines', 'production'),
  },
];

export function listPermittedCounts(access) {
  return COUNTS.filter(item => item.isPermitted(access));
}

/** items come from listPermittedCounts; counts is undefined until Home has loaded. */
export function CountStrip({ items, counts }) {
  return (
    <View style={styles.strip}>
      {items.map((item, index) => (
        <CountButton
          key={item.name}
          item={item}
          count={counts?.[item.name]}
          hasDivider={index > 0}
        />
      ))}
    </View>
  );
}

function CountButton({ item, count, hasDivider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, icon: Icon, color, route } = item;
  const label = t(`home.counts.${name}`);
  const countText = count === undefined ? '–' : formatNumber(count);
  return (
    <Touchable
      aria-label={`${label}: ${countText}`}
      onPress={() => navigation.navigate(route.name, route.params)}
      style={[styles.count, hasDivider && styles.divided]}
    >
      <Row gap="sm" style={styles.figure}>
        <Icon size={20} color={colors[count > 0 ? color : 'slate']} />
        <AppText
          variant={countText.length > 3 ? 'header' : 'figure'}
          maxFontSizeMultiplier={1.1}
        >
          {countText}
        </AppText>
      </Row>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  count: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  figure: { minHeight: typography.figure.lineHeight },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
