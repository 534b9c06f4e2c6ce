import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useWarehouseLookup } from '../../hooks/useLookups';
import { SelectField } from '../forms/SelectField';
import { QueryContent } from '../QueryContent';

/**
 * Renders children(warehouses) once the active warehouses are loaded, so that
 * a form can take getDefaultWarehouseId as a default value.
 */
export function WithWarehouses({ children }) {
  return <QueryContent query={useWarehouseLookup()}>{children}</QueryContent>;
}

/** Returns preferredId if it is active, else the only warehouse's id, else null. */
export function getDefaultWarehouseId(warehouses, preferredId) {
  if (warehouses.some(({ id }) => id === preferredId)) {
    return preferredId;
  }
  return warehouses.length === 1 ? warehouses[0].id : null;
}

/** A form field that holds a warehouse's id. */
export function WarehouseField({ warehouses, ...props }) {
  const { t } = useTranslation();
  return (
    <SelectField
      name="warehouseId"
      label={t('pickers.warehouse')}
      icon={Warehouse}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      {...props}
    />
  );
}
