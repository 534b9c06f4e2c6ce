import { Stack } from '../Stack';

export const accountRoutes = <Stack.Group />;
