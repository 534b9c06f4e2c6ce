import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A useController for a value that is chosen, not typed. */
export function useChoiceField({ control, name, isRequired, validate }) {
  const { t } = useTranslation();
  const required = isRequired && t('errors.choice_required');
  return useController({ control, name, rules: { required, validate } });
}
