import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

export const OpenSheetCountContext = createContext(null);

/**
 * Wraps each screen: keeps it above the keyboard, and draws its sheets over it.
 * Sheets are not native modals, because iOS cannot present one while another
 * closes, and a modal would cover the toasts.
 */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider shouldAddRootHost={false}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <View
              collapsable={false}
              aria-hidden={openSheetCount > 0}
              style={styles.fill}
            >
              {children}
            </View>
            <PortalHost name="root" />
          </View>
        </KeyboardAvoidingView>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
