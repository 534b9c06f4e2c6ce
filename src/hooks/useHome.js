import { getHome } from '../api/home';
import { useApiQuery } from './useApiQuery';

export function useHome() {
  return useApiQuery({
    queryKey: ['notifications', 'home'],
    queryFn: getHome,
    dependsOn: [
      'accounts',
      'company',
      'machines',
      'members',
      'orders',
      'personnel',
      'production',
      'products',
      'purchases',
      'stock',
      'subcontracts',
    ],
  });
}
