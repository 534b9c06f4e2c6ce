import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { OpenSheetCountContext } from './SheetProvider';

/**
 * Covers the screen while it is mounted; Android's back button calls onClose.
 * children render through a portal, one commit late, so a text input's state
 * must live inside them (a form field's does).
 */
export function Overlay({ label, onClose, style, children }) {
  const { backButton } = useServices();
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  const isFocused = useIsFocused();
  const close = useEffectEvent(() => onClose());

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);

  useEffect(
    () => (isFocused ? backButton.subscribe(() => close()) : undefined),
    [backButton, isFocused],
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[StyleSheet.absoluteFill, style]}
      >
        {children}
      </View>
    </Portal>
  );
}
