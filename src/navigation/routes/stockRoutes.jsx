import { AdjustmentScreen } from '../../screens/Stock/AdjustmentScreen';
import { StockCountScreen } from '../../screens/Stock/Count/StockCountScreen';
import { StockDocumentScreen } from '../../screens/Stock/StockDocumentScreen';
import { StockScreen } from '../../screens/Stock/StockScreen';
import { TransferScreen } from '../../screens/Stock/TransferScreen';
import { Stack } from '../Stack';

export const stockRoutes = (
  <Stack.Group>
    <Stack.Screen name="Stock" component={StockScreen} />
    <Stack.Screen name="StockTransfer" component={TransferScreen} />
    <Stack.Screen name="StockAdjustment" component={AdjustmentScreen} />
    <Stack.Screen name="StockDocument" component={StockDocumentScreen} />
    <Stack.Screen name="StockCount" component={StockCountScreen} />
  </Stack.Group>
);
