import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Holds [ids, setIds] of the screen's open overlays, the topmost last. */
export const OverlayIdsContext = createContext(null);

/**
 * Wraps each screen: keeps it above the keyboard, and draws its sheets over it.
 * Sheets are not native modals, because iOS cannot present one while another
 * closes, and a modal would cover the toasts.
 */
export function SheetProvider({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayIdsContext value={[overlayIds, setOverlayIds]}>
      <PortalProvider shouldAddRootHost={false}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <View
              collapsable={false}
              aria-hidden={overlayIds.length > 0}
              style={styles.fill}
            >
              {children}
            </View>
            <PortalHost name="root" />
          </View>
        </KeyboardAvoidingView>
      </PortalProvider>
    </OverlayIdsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
