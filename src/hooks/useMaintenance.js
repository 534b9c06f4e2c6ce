import {
  createMaintenanceRecord,
  getMaintenanceRecord,
  listMaintenanceRecords,
  postMaintenanceAction,
  updateMaintenanceRecord,
} from '../api/maintenance';
import { getPhotoKeys } from '../utils/photos';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const getRecordKey = ({ id }) => ['machines', 'maintenanceRecord', id];

export function useMaintenanceRecords(params) {
  return usePagedQuery({
    queryKey: ['machines', 'maintenanceRecords'],
    fetchPage: listMaintenanceRecords,
    params,
  });
}

export function useMaintenanceRecord(id) {
  return useApiQuery({
    queryKey: getRecordKey({ id }),
    queryFn: () => getMaintenanceRecord(id),
  });
}

function useSaveRecord(sendRequest, options) {
  return useSave(sendRequest, { getQueryKey: getRecordKey, ...options });
}

export function useReportFault(options) {
  return useSaveRecord(
    ({ machine, description, photos }, config) =>
      createMaintenanceRecord(
        {
          kind: 'fault',
          machineId: machine.id,
          description,
          photoKeys: getPhotoKeys(photos),
        },
        config,
      ),
    options,
  );
}

/** Updates the planned maintenance with id, or creates one when id is undefined. */
export function useSavePlannedMaintenance(id, options) {
  return useSaveRecord(({ machine, repeatDays, ...fields }, config) => {
    const values = { ...fields, repeatDays: repeatDays && Number(repeatDays) };
    return id
      ? updateMaintenanceRecord(id, values)
      : createMaintenanceRecord(
          { ...values, kind: 'planned', machineId: machine.id },
          config,
        );
  }, options);
}

/** action is "start", "resolve" or "cancel". */
export function useMaintenanceAction(id, action, options) {
  return useSaveRecord(
    (values, config) => postMaintenanceAction(id, action, values, config),
    options,
  );
}

export function useAddMaintenancePhotos(id, options) {
  return useSaveRecord(
    ({ photos }, config) =>
      postMaintenanceAction(
        id,
        'photos',
        { photoKeys: getPhotoKeys(photos) },
        config,
      ),
    options,
  );
}
