import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { OverlayIdsContext } from './SheetProvider';

/**
 * Covers the screen while it is mounted; Android's back button calls onClose.
 * children render through a portal, one commit late, so a text input's state
 * must live inside them (a form field's does).
 */
export function Overlay({ label, onClose, style, children }) {
  const { backButton } = useServices();
  const [overlayIds, setOverlayIds] = useContext(OverlayIdsContext);
  const id = useId();
  const isCovered = overlayIds.slice(0, -1).includes(id);
  const isFocused = useIsFocused();
  const close = useEffectEvent(() => onClose());

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOverlayIds]);

  useEffect(
    () => (isFocused ? backButton.subscribe(() => close()) : undefined),
    [backButton, isFocused],
  );

  return (
    <Portal>
      <View
        role="dialog"
        collapsable={false}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={label}
        style={[StyleSheet.absoluteFill, style]}
      >
        {children}
      </View>
    </Portal>
  );
}
