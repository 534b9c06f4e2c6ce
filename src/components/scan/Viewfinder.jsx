import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

/** The aiming frame and its hint, drawn over the camera. */
export function Viewfinder({ isBusy }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accentOnDark}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onBrand} />}
        <AppText
          variant="title"
          color="onBrand"
          align="center"
          style={styles.hintText}
        >
          {t(isBusy ? 'scan.searching' : 'scan.hint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: radii.sheet + spacing.lg,
  },
  frame: { width: 248, height: 248, flexShrink: 1 },
  hint: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  hintText: { flexShrink: 1 },
});
