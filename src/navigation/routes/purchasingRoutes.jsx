import { PurchaseDetailScreen } from '../../screens/Purchasing/PurchaseDetailScreen';
import { PurchaseFormScreen } from '../../screens/Purchasing/PurchaseFormScreen';
import { PurchaseListScreen } from '../../screens/Purchasing/PurchaseListScreen';
import { PurchaseReceiveScreen } from '../../screens/Purchasing/PurchaseReceiveScreen';
import { Stack } from '../Stack';

export const purchasingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Purchases" component={PurchaseListScreen} />
    <Stack.Screen name="PurchaseDetail" component={PurchaseDetailScreen} />
    <Stack.Screen name="PurchaseForm" component={PurchaseFormScreen} />
    <Stack.Screen name="PurchaseReceive" component={PurchaseReceiveScreen} />
  </Stack.Group>
);
