import { Pressable, StyleSheet, View } from 'react-native';

/** A button that dims while pressed. Without onPress it is a plain view. */
export function Touchable({ onPress, disabled, style, ...props }) {
  if (!onPress) {
    return <View style={style}>{props.children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
