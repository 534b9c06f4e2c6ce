import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { colors, radii, sizes, spacing, typography } from '../../theme';
import { controlStyles } from './controlStyles';
import { Field } from './Field';
import { useChoiceField } from './useChoiceField';

const ICON_COMPONENTS = {
  ArrowDownIconComponent: () => <ChevronDown size={20} color={colors.text} />,
  ArrowUpIconComponent: () => <ChevronUp size={20} color={colors.text} />,
  TickIconComponent: () => <Check size={20} color={colors.info} />,
};

/** One of a short list of { value, label } options, in a dropdown. The form holds the value. */
export function SelectField({
  control,
  name,
  label,
  hint,
  icon: Icon,
  options,
  placeholder,
  isRequired = true,
  disabled,
  validate,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useChoiceField({
    control,
    name,
    isRequired,
    validate,
  });
  const renderIcon =
    Icon && (() => <Icon size={20} color={colors.textSecondary} />);
  const items = options.map(option => ({ ...option, icon: renderIcon }));
  const text = options.find(option => option.value === field.value)?.label;
  return (
    <Field
      label={label}
      isOptional={!isRequired}
      hint={hint}
      error={fieldState.error}
    >
      <DropDownPicker
        items={items}
        value={field.value ?? null}
        setValue={getValue => field.onChange(getValue(field.value))}
        open={isOpen}
        setOpen={setIsOpen}
        disabled={disabled}
        showArrowIcon={!disabled}
        placeholder={placeholder ?? t('common.select')}
        translation={{ NOTHING_TO_SHOW: t('states.noResultsTitle') }}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        scrollViewProps={{ nestedScrollEnabled: true }}
        props={{
          accessibilityRole: 'button',
          'aria-label': text ? `${label}: ${text}` : label,
          'aria-expanded': isOpen,
        }}
        itemProps={{ accessibilityRole: 'button' }}
        style={[
          controlStyles.box,
          styles.box,
          fieldState.invalid && controlStyles.invalidBox,
          disabled && controlStyles.disabledBox,
        ]}
        textStyle={styles.text}
        iconContainerStyle={styles.icon}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
        listItemContainerStyle={styles.item}
        {...ICON_COMPONENTS}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md },
  icon: { marginRight: spacing.sm },
  text: { ...typography.body, color: colors.text },
  placeholder: { color: colors.textSecondary },
  // In the layout flow: Android does not deliver touches outside a parent's bounds.
  list: {
    position: 'relative',
    top: 0,
    borderColor: colors.inputBorder,
    borderRadius: radii.field,
    borderTopWidth: 0,
  },
  item: {
    height: 'auto',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
