import { PlanningScreen } from '../../screens/Planning/PlanningScreen';
import { Stack } from '../Stack';

export const planningRoutes = (
  <Stack.Group>
    <Stack.Screen name="Planning" component={PlanningScreen} />
  </Stack.Group>
);
