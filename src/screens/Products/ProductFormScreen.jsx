import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DecimalField, MoneyField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { ProductIdentityFields } from '../../components/forms/ProductIdentityFields';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import {
  useCategories,
  useDeleteProduct,
  useProduct,
  useSaveProduct,
} from '../../hooks/useProducts';
import { ProductQrCard } from './ProductQr';

export function ProductFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'products.edit' : 'pickers.newProduct')}>
      <WithEditedRecord id={id} useRecord={useProduct}>
        {product => <ProductForm product={product} />}
      </WithEditedRecord>
    </Screen>
  );
}

function getFormValues(product) {
  return {
    code: product?.code ?? '',
    name: product?.name ?? '',
    unit: product?.unit ?? 'pcs',
    type: product?.type ?? 'raw',
    category: product?.category ?? '',
    criticalLevel: product?.criticalLevel ?? null,
    salesPrice: product?.salesPrice ?? null,
    active: product?.active ?? true,
  };
}

function ProductForm({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: getFormValues(product) });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const categories = useCategories();
  const save = useSaveProduct(product?.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: ({ id }) =>
      product
        ? navigation.goBack()
        : navigation.replace('ProductDetail', { id }),
  });
  return (
    <FormContent form={form} save={save}>
      <Card>
        <ProductIdentityFields
          form={form}
          isUnitLocked={product?.isInUse}
          hasRecipe={product?.hasRecipe}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="category"
          label={t('products.category')}
          autoCapitalize="words"
        />
        <SuggestionChips form={form} name="category" suggestions={categories} />
        <DecimalField
          control={control}
          name="criticalLevel"
          label={t('products.criticalLevel')}
          hint={t('products.criticalLevelHint')}
          unit={unit}
          allowZero
        />
        <MoneyField
          control={control}
          name="salesPrice"
          label={t('products.salesPrice')}
          hint={t('products.salesPriceHint')}
          allowZero
        />
        <SwitchField
          control={control}
          name="active"
          label={t('common.active')}
          hint={t('products.activeHint')}
        />
      </Card>
      {product ? (
        <ProductQrCard product={product} />
      ) : (
        <Notice title={t('products.qrAfterSave')} />
      )}
      {product && !product.isInUse && (
        <DeleteButton product={product} form={form} />
      )}
    </FormContent>
  );
}

function DeleteButton({ product, form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteProduct(product.id, {
    successMessage: t('products.deleted'),
    onSuccess: leaveProductScreens,
  });

  function deleteProduct() {
    // Unsaved edits would raise the discard question after the deletion.
    form.reset();
    deletion.submit();
  }

  function leaveProductScreens() {
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      route => route.params?.id === product.id,
    );
    navigation.pop(routes.length - firstIndex);
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={Trash}
        label={t('products.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('products.delete')}
          message={t('products.deleteMessage', { name: product.name })}
          confirmLabel={t('common.delete')}
          isDestructive
          save={deletion}
          onConfirm={deleteProduct}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
