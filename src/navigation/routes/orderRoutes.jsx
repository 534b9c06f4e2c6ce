import { OrderDetailScreen } from '../../screens/Orders/OrderDetailScreen';
import { OrderFormScreen } from '../../screens/Orders/OrderFormScreen';
import { OrderListScreen } from '../../screens/Orders/OrderListScreen';
import { Stack } from '../Stack';

export const orderRoutes = (
  <Stack.Group>
    <Stack.Screen name="Orders" component={OrderListScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="OrderForm" component={OrderFormScreen} />
  </Stack.Group>
);
