import { Stack } from '../Stack';

export const stockRoutes = <Stack.Group />;
