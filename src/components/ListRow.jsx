import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** A row of a list or RowGroup. leading and trailing are elements; children go below. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  children,
  ...props
}) {
  return (
    <Touchable style={styles.row} {...props}>
      <Row>
        {leading}
        <Row fill wrap style={styles.content}>
          <Column gap="none" style={styles.texts}>
            <AppText variant="title" color={titleColor} numberOfLines={3}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption">{subtitle}</AppText>
            )}
          </Column>
          {Boolean(trailing) && (
            <Column gap="xs" align="flex-end" style={styles.trailing}>
              {trailing}
            </Column>
          )}
        </Row>
        {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  // A trailing element that leaves the texts too little width moves under them.
  content: { justifyContent: 'flex-end', rowGap: 0 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 120 },
  trailing: { maxWidth: '100%' },
});
