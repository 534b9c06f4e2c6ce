import { Stack } from '../Stack';

export const productionRoutes = <Stack.Group />;
