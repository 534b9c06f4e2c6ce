import { Stack } from '../Stack';

export const personnelRoutes = <Stack.Group />;
