import { Stack } from '../Stack';

export const importRoutes = <Stack.Group />;
