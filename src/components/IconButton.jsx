import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  label,
  color = 'brand',
  style,
  children,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={sizes.icon} color={colors[color]} />
      {children}
    </Touchable>
  );
}

/** An action in the screen's header. */
export function HeaderButton(props) {
  return <IconButton color="onBrand" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
