import { Text } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from '../theme';

/** Text in a typography variant; color is a key of the theme's colors. */
export function AppText({ variant = 'body', color, align, style, ...props }) {
  const defaultColor = variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
