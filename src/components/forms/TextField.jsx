import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { Field } from './Field';
import { TextBox } from './TextBox';

/** A text field of a react-hook-form. Text past maxLength is refused, not cut. */
export function TextField({
  control,
  name,
  label,
  hint,
  fill,
  isRequired = false,
  maxLength = MAX_NAME_LENGTH,
  validate,
  ...inputProps
}) {
  const { t } = useTranslation();

  function validateText(value) {
    const text = value?.trim() ?? '';
    if (!text) {
      return !isRequired || t('errors.required');
    }
    return text.length > maxLength
      ? t('common.maxLength', { maxLength })
      : validate?.(text);
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateText },
  });
  return (
    <Field
      label={label}
      isOptional={!isRequired}
      hint={hint}
      error={fieldState.error}
      fill={fill}
    >
      <TextBox
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...inputProps}
      />
    </Field>
  );
}
