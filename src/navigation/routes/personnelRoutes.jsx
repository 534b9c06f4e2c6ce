import { PersonFormScreen } from '../../screens/Personnel/PersonFormScreen';
import { PersonnelScreen } from '../../screens/Personnel/PersonnelScreen';
import { ShiftAssignScreen } from '../../screens/Personnel/ShiftAssignScreen';
import { ShiftTemplateFormScreen } from '../../screens/Personnel/ShiftTemplateFormScreen';
import { Stack } from '../Stack';

export const personnelRoutes = (
  <Stack.Group>
    <Stack.Screen name="Personnel" component={PersonnelScreen} />
    <Stack.Screen name="PersonForm" component={PersonFormScreen} />
    <Stack.Screen
      name="ShiftTemplateForm"
      component={ShiftTemplateFormScreen}
    />
    <Stack.Screen name="ShiftAssign" component={ShiftAssignScreen} />
  </Stack.Group>
);
