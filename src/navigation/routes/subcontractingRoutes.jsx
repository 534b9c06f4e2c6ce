import { Stack } from '../Stack';

export const subcontractingRoutes = <Stack.Group />;
