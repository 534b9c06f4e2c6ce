import { OperationCardScreen } from '../../screens/Production/OperationCardScreen';
import { ProductionEntriesScreen } from '../../screens/Production/ProductionEntriesScreen';
import { ProductionEntryScreen } from '../../screens/Production/ProductionEntryScreen';
import { ProductionScreen } from '../../screens/Production/ProductionScreen';
import { WorkOrderDetailScreen } from '../../screens/Production/WorkOrderDetailScreen';
import { WorkOrderFormScreen } from '../../screens/Production/WorkOrderFormScreen';
import { Stack } from '../Stack';

export const productionRoutes = (
  <Stack.Group>
    <Stack.Screen name="Production" component={ProductionScreen} />
    <Stack.Screen name="WorkOrderForm" component={WorkOrderFormScreen} />
    <Stack.Screen name="WorkOrderDetail" component={WorkOrderDetailScreen} />
    <Stack.Screen name="OperationCard" component={OperationCardScreen} />
    <Stack.Screen
      name="ProductionEntries"
      component={ProductionEntriesScreen}
    />
    <Stack.Screen name="ProductionEntry" component={ProductionEntryScreen} />
  </Stack.Group>
);
