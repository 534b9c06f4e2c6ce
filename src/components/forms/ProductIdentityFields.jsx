import { useTranslation } from 'react-i18next';
import { MAX_CODE_LENGTH } from '../../config/limits';
import { ChoiceField } from './ChoiceField';
import { TextField } from './TextField';

const UNITS = ['pcs', 'kg', 'm', 'l'];
const PRODUCT_TYPES = ['raw', 'semi', 'finished'];

/** The required fields of a product: code, name, unit and type. */
export function ProductIdentityFields({ form, isUnitLocked, hasRecipe }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('pickers.productCode')}
        isRequired
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('pickers.productName')}
        isRequired
      />
      <ChoiceField
        control={form.control}
        name="unit"
        label={t('pickers.productUnit')}
        hint={isUnitLocked && t('errors.unit_locked')}
        disabled={isUnitLocked}
        options={UNITS.map(value => ({ value, label: t(`units.${value}`) }))}
      />
      <ChoiceField
        control={form.control}
        name="type"
        label={t('pickers.productType')}
        hint={hasRecipe && t('products.hasRecipeHint')}
        options={PRODUCT_TYPES.map(value => ({
          value,
          label: t(`productTypes.${value}`),
          disabled: hasRecipe && value === 'raw',
        }))}
      />
    </>
  );
}
