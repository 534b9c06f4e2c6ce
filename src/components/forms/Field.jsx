import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Column } from '../Layout';

/** A control with its label above, and its error or hint below. */
export function Field({ label, isOptional, hint, error, fill, children }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" fill={fill}>
      {Boolean(label) && (
        <AppText variant="label" color="textSecondary">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </AppText>
      )}
      {children}
      <FieldError error={error} />
      {!error && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}

export function FieldError({ error }) {
  return error?.message ? (
    <AppText role="alert" variant="caption" color="danger">
      {error.message}
    </AppText>
  ) : null;
}
