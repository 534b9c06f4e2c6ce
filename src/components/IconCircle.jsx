import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../theme';

/** An icon, or else children, on a tinted circle. */
export function IconCircle({
  icon: Icon,
  tone = 'neutral',
  size = 40,
  children,
}) {
  const { color, background } = tones[tone];
  const circle = { width: size, height: size, backgroundColor: background };
  return (
    <View style={[styles.circle, circle]}>
      {Icon ? <Icon size={size / 2} color={color} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
