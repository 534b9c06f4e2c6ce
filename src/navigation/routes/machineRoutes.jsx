import { FactoryTwinScreen } from '../../screens/Machines/FactoryTwinScreen';
import { FaultReportScreen } from '../../screens/Machines/FaultReportScreen';
import { MachineDetailScreen } from '../../screens/Machines/MachineDetailScreen';
import { MachineFormScreen } from '../../screens/Machines/MachineFormScreen';
import { MachinesScreen } from '../../screens/Machines/MachinesScreen';
import { MaintenanceDetailScreen } from '../../screens/Machines/MaintenanceDetailScreen';
import { MaintenanceFormScreen } from '../../screens/Machines/MaintenanceFormScreen';
import { MaintenanceHistoryScreen } from '../../screens/Machines/MaintenanceHistoryScreen';
import { Stack } from '../Stack';

export const machineRoutes = (
  <Stack.Group>
    <Stack.Screen name="Machines" component={MachinesScreen} />
    <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
    <Stack.Screen name="MachineForm" component={MachineFormScreen} />
    <Stack.Screen name="FactoryTwin" component={FactoryTwinScreen} />
    <Stack.Screen name="FaultReport" component={FaultReportScreen} />
    <Stack.Screen
      name="MaintenanceDetail"
      component={MaintenanceDetailScreen}
    />
    <Stack.Screen name="MaintenanceForm" component={MaintenanceFormScreen} />
    <Stack.Screen
      name="MaintenanceHistory"
      component={MaintenanceHistoryScreen}
    />
  </Stack.Group>
);
