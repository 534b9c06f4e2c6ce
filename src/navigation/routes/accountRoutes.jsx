import { AccountDetailScreen } from '../../screens/Accounts/AccountDetailScreen';
import { AccountFormScreen } from '../../screens/Accounts/AccountFormScreen';
import { AccountListScreen } from '../../screens/Accounts/AccountListScreen';
import { PaymentDetailScreen } from '../../screens/Accounts/PaymentDetailScreen';
import { PaymentFormScreen } from '../../screens/Accounts/PaymentFormScreen';
import { Stack } from '../Stack';

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="Accounts" component={AccountListScreen} />
    <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <Stack.Screen name="AccountForm" component={AccountFormScreen} />
    <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
    <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
  </Stack.Group>
);
