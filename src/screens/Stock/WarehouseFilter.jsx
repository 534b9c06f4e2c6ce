import { useTranslation } from 'react-i18next';
import { MenuChip } from '../../components/MenuChip';
import { useWarehouseLookup } from '../../hooks/useLookups';

export function WarehouseFilter({ value, onChange }) {
  const { t } = useTranslation();
  const warehouses = useWarehouseLookup().data ?? [];
  return (
    <MenuChip
      title={t('pickers.warehouse')}
      allLabel={t('stock.allWarehouses')}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}
