import { Stack } from '../Stack';

export const purchasingRoutes = <Stack.Group />;
