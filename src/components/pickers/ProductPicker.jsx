import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess';
import { useCreateProduct, useProductLookup } from '../../hooks/useLookups';
import { joinParts } from '../../utils/format';
import { buildProductScanProps } from '../../utils/scan';
import { PickerField } from '../forms/PickerField';
import { ProductIdentityFields } from '../forms/ProductIdentityFields';
import { ListRow } from '../ListRow';
import { QuantityText } from '../QuantityText';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { SearchSheet } from './SearchSheet';

/** A form field that holds a product; params filter the lookup, such as { type: ['semi'] }. */
export function ProductField({ params, ...props }) {
  return (
    <PickerField
      icon={Package}
      renderPicker={picker => <ProductPicker params={params} {...picker} />}
      {...props}
    />
  );
}

/** validateProduct(product) returns the reason why a listed product cannot be selected, if any. */
export function ProductPicker({
  title,
  params,
  validateProduct,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const [newName, setNewName] = useState(null);

  if (newName !== null) {
    return (
      <NewProductSheet
        name={newName}
        type={params?.type?.[0]}
        onCreate={onSelect}
        onClose={() => setNewName(null)}
      />
    );
  }
  return (
    <SearchSheet
      title={title ?? t('pickers.product')}
      placeholder={t('pickers.productSearch')}
      useLookup={useProductLookup}
      params={params}
      scanProps={buildProductScanProps(params, onSelect, validateProduct)}
      emptyState={{
        icon: Package,
        title: t('pickers.noProducts'),
        hint: t('pickers.noProductsHint'),
      }}
      createAction={
        hasModule('products') && {
          label: t('pickers.newProduct'),
          onPress: setNewName,
        }
      }
      onClose={onClose}
      renderItem={product => (
        <ProductRow
          product={product}
          error={validateProduct?.(product)}
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}

function ProductRow({ product, error, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={product.name}
      titleColor={error ? 'textSecondary' : 'text'}
      subtitle={joinParts(
        product.code,
        error ?? t(`productTypes.${product.type}`),
      )}
      trailing={
        !error && <QuantityText qty={product.totalQty} unit={product.unit} />
      }
      onPress={error ? undefined : onPress}
    />
  );
}

function NewProductSheet({ name, type = 'raw', onCreate, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { code: '', name, unit: 'pcs', type },
  });
  const save = useCreateProduct({ form, onSuccess: onCreate });
  return (
    <ConfirmSheet
      title={t('pickers.newProduct')}
      confirmLabel={t('common.save')}
      save={save}
      onClose={onClose}
    >
      <ProductIdentityFields form={form} />
    </ConfirmSheet>
  );
}
