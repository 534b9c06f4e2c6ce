import { WarehouseFormScreen } from '../../screens/Warehouses/WarehouseFormScreen';
import { WarehouseListScreen } from '../../screens/Warehouses/WarehouseListScreen';
import { Stack } from '../Stack';

export const warehouseRoutes = (
  <Stack.Group>
    <Stack.Screen name="Warehouses" component={WarehouseListScreen} />
    <Stack.Screen name="WarehouseForm" component={WarehouseFormScreen} />
  </Stack.Group>
);
