import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%', '45%'];

export function Skeleton({ style }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, style]}
    >
      {TITLE_WIDTHS.map(width => (
        <Card key={width}>
          <Row>
            <Column fill>
              <View style={[styles.bar, { width }]} />
              <View style={[styles.bar, styles.caption]} />
            </Column>
            <View style={[styles.bar, styles.chip]} />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  bar: { height: 14, borderRadius: radii.pill, backgroundColor: colors.tint },
  caption: { width: '35%', height: 10 },
  chip: { width: 64, height: 24 },
});
