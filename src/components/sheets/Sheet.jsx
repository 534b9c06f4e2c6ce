import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 48;

/**
 * A bottom sheet, open while it is mounted. It ignores touches while it slides in,
 * so neither a moving control nor the second tap of a double tap triggers an action.
 *
 * @param props.layout "padded" and "rows" scroll; "list" is full height, for a PagedList.
 * @param props.footer Buttons with fill, fixed under the content.
 */
export function Sheet({
  title,
  hasHeader = true,
  layout = 'padded',
  footer,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isSliding, transform } = useSlideIn();
  const isList = layout === 'list';
  const bottomInset = isList && !footer ? 0 : insets.bottom + spacing.md;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[
        styles.overlay,
        isSliding && styles.touchesBlocked,
        { paddingTop: insets.top + spacing.xl },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.sheet,
          isList && styles.fullHeight,
          { paddingBottom: bottomInset, transform },
        ]}
      >
        {hasHeader && (
          <Row style={styles.header}>
            <AppText role="heading" variant="header" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
        )}
        {isList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={layout === 'padded' && styles.content}
          >
            {children}
          </ScrollView>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

function useSlideIn() {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [isSliding, setIsSliding] = useState(true);
  useEffect(() => {
    const options = { toValue: 0, duration: 160, useNativeDriver: true };
    const animation = Animated.timing(translateY, options);
    animation.start(() => setIsSliding(false));
    return () => animation.stop();
  }, [translateY]);
  return { isSliding, transform: [{ translateY }] };
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  touchesBlocked: { pointerEvents: 'box-only' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg, paddingBottom: 0 },
  title: { flex: 1, paddingVertical: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
