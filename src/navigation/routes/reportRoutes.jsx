import { ReportRecordsScreen } from '../../screens/Reports/ReportRecordsScreen';
import { ReportsScreen } from '../../screens/Reports/ReportsScreen';
import { Stack } from '../Stack';

export const reportRoutes = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="ReportRecords" component={ReportRecordsScreen} />
  </Stack.Group>
);
