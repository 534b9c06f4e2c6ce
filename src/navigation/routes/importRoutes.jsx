import { ImportScreen } from '../../screens/Imports/ImportScreen';
import { Stack } from '../Stack';

export const importRoutes = (
  <Stack.Group>
    <Stack.Screen name="Import" component={ImportScreen} />
  </Stack.Group>
);
