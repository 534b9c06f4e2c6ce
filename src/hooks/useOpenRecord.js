import { useNavigation } from '@react-navigation/native';
import { RECORD_ROUTES } from '../config/recordRoutes';
import { useAccess } from './useAccess';

/**
 * Returns getOpenHandler(refType, id): a handler that opens the record, or
 * undefined if the member may not open it.
 */
export function useOpenRecord() {
  const navigation = useNavigation();
  const { hasModule } = useAccess();

  return function getOpenHandler(refType, id) {
    const route = RECORD_ROUTES[refType];
    return id && route && hasModule(...route.modules)
      ? () => navigation.push(route.name, { id })
      : undefined;
  };
}
