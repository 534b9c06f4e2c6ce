import { Stack } from '../Stack';

export const productRoutes = <Stack.Group />;
