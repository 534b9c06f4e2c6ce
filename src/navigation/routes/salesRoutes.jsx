import { DraftEditScreen } from '../../screens/Sales/DraftEditScreen';
import {
  NewReceiptScreen,
  ShipmentScreen,
} from '../../screens/Sales/NewReceiptScreen';
import { ReceiptDetailScreen } from '../../screens/Sales/ReceiptDetailScreen';
import { ReceiptListScreen } from '../../screens/Sales/ReceiptListScreen';
import { ReceiptReversalScreen } from '../../screens/Sales/ReceiptReversalScreen';
import { Stack } from '../Stack';

export const salesRoutes = (
  <Stack.Group>
    <Stack.Screen name="SalesReceipts" component={ReceiptListScreen} />
    <Stack.Screen name="SalesReceiptDetail" component={ReceiptDetailScreen} />
    <Stack.Screen name="SalesReceiptForm" component={NewReceiptScreen} />
    <Stack.Screen name="OrderShipment" component={ShipmentScreen} />
    <Stack.Screen name="SalesDraftEdit" component={DraftEditScreen} />
    <Stack.Screen name="SalesReversal" component={ReceiptReversalScreen} />
  </Stack.Group>
);
