import { Stack } from '../Stack';

export const machineRoutes = <Stack.Group />;
