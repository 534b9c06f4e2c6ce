import { ScanScreen } from '../../screens/Scan/ScanScreen';
import { Stack } from '../Stack';

export const scanRoutes = <Stack.Screen name="Scan" component={ScanScreen} />;
