import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { getInitials } from '../utils/format';
import { AppText } from './AppText';

/** The initials of name on a circle; background and color are keys of the theme's colors. */
export function Avatar({
  name,
  size = 40,
  background = 'tint',
  color = 'brand',
}) {
  const circle = {
    width: size,
    height: size,
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.circle, circle]}>
      <AppText
        variant={size > 48 ? 'header' : 'title'}
        color={color}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </AppText>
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
