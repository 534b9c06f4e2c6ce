import { Stack } from '../Stack';

export const memberRoutes = <Stack.Group />;
