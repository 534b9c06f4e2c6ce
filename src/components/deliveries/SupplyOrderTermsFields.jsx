import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { Card, Panel } from '../Card';
import { DateField } from '../forms/DateField';
import { VatRateField } from '../forms/DecimalField';
import { TextField } from '../forms/TextField';

/** The due date, VAT rate and note of a purchase or subcontract, above children, its totals. */
export function SupplyOrderTermsFields({ control, isVatLocked, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DateField control={control} name="dueDate" label={t('common.dueDate')} />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <VatRateField control={control} readOnly={isVatLocked} />
      <Panel>{children}</Panel>
    </Card>
  );
}
