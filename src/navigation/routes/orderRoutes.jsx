import { Stack } from '../Stack';

export const orderRoutes = <Stack.Group />;
