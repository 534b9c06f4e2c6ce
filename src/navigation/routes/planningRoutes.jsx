import { Stack } from '../Stack';

export const planningRoutes = <Stack.Group />;
