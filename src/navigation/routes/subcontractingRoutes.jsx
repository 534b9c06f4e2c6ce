import { SubcontractDetailScreen } from '../../screens/Subcontracting/SubcontractDetailScreen';
import { SubcontractFormScreen } from '../../screens/Subcontracting/SubcontractFormScreen';
import { SubcontractListScreen } from '../../screens/Subcontracting/SubcontractListScreen';
import { SubcontractReceiveScreen } from '../../screens/Subcontracting/SubcontractReceiveScreen';
import { SubcontractSendScreen } from '../../screens/Subcontracting/SubcontractSendScreen';
import { Stack } from '../Stack';

export const subcontractingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Subcontracts" component={SubcontractListScreen} />
    <Stack.Screen
      name="SubcontractDetail"
      component={SubcontractDetailScreen}
    />
    <Stack.Screen name="SubcontractForm" component={SubcontractFormScreen} />
    <Stack.Screen name="SubcontractSend" component={SubcontractSendScreen} />
    <Stack.Screen
      name="SubcontractReceive"
      component={SubcontractReceiveScreen}
    />
  </Stack.Group>
);
