import { Stack } from '../Stack';

export const scanRoutes = <Stack.Group />;
