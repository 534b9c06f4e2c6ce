import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { controlStyles } from './controlStyles';
import { Field } from './Field';
import { useChoiceField } from './useChoiceField';

/**
 * A field whose value is chosen in a sheet. The form holds the whole record.
 *
 * @param props.renderPicker ({ title, value, onSelect, onClose }) => the open picker.
 * @param props.onChange Called with the new value, after the form has it.
 */
export function PickerField({
  control,
  name,
  label,
  hint,
  fill,
  icon: Icon,
  placeholder,
  isRequired = false,
  disabled,
  validate,
  getText = record => record.name,
  renderPicker,
  onChange,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useChoiceField({
    control,
    name,
    isRequired,
    validate,
  });
  const text = field.value ? getText(field.value) : null;
  const canClear = Boolean(text) && !isRequired && !disabled;

  function selectValue(value) {
    setIsOpen(false);
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field
      label={label}
      isOptional={!isRequired}
      hint={hint}
      error={fieldState.error}
      fill={fill}
    >
      <View
        style={[
          controlStyles.box,
          fieldState.invalid && controlStyles.invalidBox,
          disabled && controlStyles.disabledBox,
        ]}
      >
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          onPress={disabled ? undefined : () => setIsOpen(true)}
          style={styles.button}
        >
          {Icon && <Icon size={20} color={colors.textSecondary} />}
          <AppText color={text ? 'text' : 'textSecondary'} style={styles.text}>
            {text ?? placeholder ?? t('common.select')}
          </AppText>
          {!canClear && !disabled && (
            <ChevronDown size={20} color={colors.text} />
          )}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            label={t('common.clearField', { label })}
            onPress={() => selectValue(null)}
          />
        )}
      </View>
      {isOpen &&
        renderPicker({
          title: label,
          value: field.value,
          onSelect: selectValue,
          onClose: () => setIsOpen(false),
        })}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
