import { Stack } from '../Stack';

export const salesRoutes = <Stack.Group />;
