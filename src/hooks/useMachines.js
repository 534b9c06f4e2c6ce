import {
  createMachine,
  getFactory,
  getMachine,
  listMachineLocations,
  listMachines,
  updateMachine,
} from '../api/machines';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const getMachineKey = id => ['machines', 'detail', id];

export function useMachines(params) {
  return usePagedQuery({
    queryKey: ['machines', 'list'],
    fetchPage: listMachines,
    params,
    dependsOn: ['production'],
  });
}

export function useMachine(id) {
  return useApiQuery({
    queryKey: getMachineKey(id),
    queryFn: () => getMachine(id),
    dependsOn: ['production', 'personnel'],
  });
}

export function useFactory() {
  return useApiQuery({
    queryKey: ['machines', 'factory'],
    queryFn: getFactory,
    dependsOn: ['production'],
  });
}

export function useMachineLocations() {
  return useApiQuery({
    queryKey: ['machines', 'locations'],
    queryFn: listMachineLocations,
  });
}

/**
 * Updates machine, or creates one when it is undefined. An unchanged status is
 * not sent: it would resolve a fault that was reported while the form was open.
 */
export function useSaveMachine(machine, initialStatus, options) {
  function sendMachine({ status, statusNote, ...fields }, config) {
    const values =
      status === initialStatus ? fields : { ...fields, status, statusNote };
    return machine
      ? updateMachine(machine.id, values)
      : createMachine(values, config);
  }
  return useSave(sendMachine, {
    getQueryKey: ({ id }) => getMachineKey(id),
    ...options,
  });
}
