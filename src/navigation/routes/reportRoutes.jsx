import { Stack } from '../Stack';

export const reportRoutes = <Stack.Group />;
