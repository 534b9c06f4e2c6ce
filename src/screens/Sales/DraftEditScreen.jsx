import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../components/forms/FormContent';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import { WithWarehouses } from '../../components/pickers/WarehouseField';
import { Screen } from '../../components/Screen';
import { useReceipt, useUpdateDraft } from '../../hooks/useSales';
import { joinParts } from '../../utils/format';
import { getAccount } from './formValues';
import { ReceiptFields } from './ReceiptFields';

export function DraftEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useReceipt(route.params.id);
  return (
    <Screen
      title={t('sales.editDraft')}
      subtitle={joinParts(query.data?.orderNo, query.data?.accountName)}
    >
      <WithWarehouses>
        {warehouses => (
          <FreshQueryContent query={query}>
            {draft => (
              <DraftForm
                draft={draft}
                warehouses={warehouses}
                onSaved={() => navigation.goBack()}
              />
            )}
          </FreshQueryContent>
        )}
      </WithWarehouses>
    </Screen>
  );
}

function DraftForm({ draft, warehouses, onSaved }) {
  const { t } = useTranslation();
  const { warehouseId, vatRate, lines } = draft;
  const form = useForm({
    defaultValues: { account: getAccount(draft), warehouseId, vatRate, lines },
  });
  const save = useUpdateDraft(draft.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: onSaved,
  });
  return (
    <FormContent form={form} save={save}>
      <ReceiptFields
        control={form.control}
        warehouses={warehouses}
        isShipment={Boolean(draft.orderId)}
      />
    </FormContent>
  );
}
