import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const FOOTER_HEIGHT = sizes.control + 2 * spacing.md;

const TOAST_TYPES = {
  success: toast => (
    <Message {...toast} icon={CircleCheck} iconColor={colors.onBrand} />
  ),
  error: toast => (
    <Message {...toast} icon={CircleAlert} iconColor={colors.accentOnDark} />
  ),
};

/** Shows toasts above the footer, so that its buttons stay within reach. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={[styles.host, { bottom: keyboardHeight }]}>
      <Toast
        config={TOAST_TYPES}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={insets.bottom + FOOTER_HEIGHT + spacing.sm}
      />
    </View>
  );
}

// The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
function useKeyboardHeight() {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}

function Message({ icon: Icon, iconColor, isVisible, hide, ...toast }) {
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Row role="alert" style={styles.toast}>
      <Icon size={sizes.icon} color={iconColor} />
      <Column fill gap="none" style={styles.texts}>
        <AppText variant="title" color="onBrand">
          {toast.text1}
        </AppText>
        {Boolean(toast.text2) && (
          <AppText variant="caption" color="onBrandSecondary" numberOfLines={6}>
            {toast.text2}
          </AppText>
        )}
        {toast.props.onRetry && (
          <Touchable onPress={toast.props.onRetry} style={styles.retry}>
            <AppText variant="title" color="illustrationLight">
              {toast.props.retryLabel ?? t('common.retry')}
            </AppText>
          </Touchable>
        )}
      </Column>
      <IconButton
        icon={X}
        color="onBrandSecondary"
        label={t('common.dismissMessage')}
        onPress={hide}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  texts: { paddingVertical: spacing.md },
  retry: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    marginBottom: -spacing.md,
  },
});
