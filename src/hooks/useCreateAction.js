import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useAccess } from './useAccess';

/** Returns an empty state's action that opens the form route, or undefined without module. */
export function useCreateAction({ module, route, label, onOpen }) {
  const navigation = useNavigation();
  function openForm() {
    onOpen?.();
    navigation.navigate(route);
  }
  return useAccess().hasModule(module)
    ? { label, icon: Plus, onPress: openForm }
    : undefined;
}
