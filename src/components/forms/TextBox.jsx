import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { controlStyles } from './controlStyles';

/** A bordered TextInput. suffix is text such as a unit, and trailing is an element. */
export function TextBox({
  label,
  icon: Icon,
  suffix,
  trailing,
  hasError,
  isSubtle,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        controlStyles.box,
        isSubtle && controlStyles.subtleBox,
        isFocused && controlStyles.focusedBox,
        hasError && controlStyles.invalidBox,
        inputProps.readOnly && controlStyles.disabledBox,
      ]}
    >
      {Icon && (
        <View style={controlStyles.icon}>
          <Icon size={20} color={colors.textSecondary} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          controlStyles.input,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText variant="caption" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
