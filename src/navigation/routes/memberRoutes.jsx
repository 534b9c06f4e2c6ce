import { InviteFormScreen } from '../../screens/Members/InviteFormScreen';
import { MemberFormScreen } from '../../screens/Members/MemberFormScreen';
import { MembersScreen } from '../../screens/Members/MembersScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { CompanyFormScreen } from '../../screens/Profile/CompanyFormScreen';
import { CompanySettingsScreen } from '../../screens/Profile/CompanySettingsScreen';
import { JoinScreen } from '../../screens/Profile/JoinScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { Stack } from '../Stack';

export const memberRoutes = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
    <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="MemberForm" component={MemberFormScreen} />
    <Stack.Screen name="InviteForm" component={InviteFormScreen} />
  </Stack.Group>
);
