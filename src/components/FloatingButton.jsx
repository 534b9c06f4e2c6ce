import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, spacing } from '../theme';
import { Button } from './Button';

export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  const position = { bottom: insets.bottom + spacing.lg };
  return <Button {...props} style={[styles.button, position]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: spacing.xl,
    boxShadow: shadows.raised,
  },
});
