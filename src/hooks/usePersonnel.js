import {
  assignShift,
  assignShifts,
  clearWeek,
  copyWeek,
  createPerson,
  createShiftTemplate,
  listPersons,
  listShiftPlanRows,
  listShiftTemplates,
  removeShift,
  updatePerson,
  updateShiftTemplate,
} from '../api/personnel';
import { usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

export function usePersons(params) {
  return usePagedQuery({
    queryKey: ['personnel', 'persons'],
    fetchPage: listPersons,
    params,
  });
}

/** Updates the person with id, or creates one when id is undefined. */
export function useSavePerson(id, options) {
  return useSave(
    (values, config) =>
      id ? updatePerson(id, values) : createPerson(values, config),
    options,
  );
}

export function useShiftTemplates() {
  return usePagedQuery({
    queryKey: ['personnel', 'templates'],
    fetchPage: listShiftTemplates,
    params: { limit: 200 },
  });
}

/** Updates the template with id, or creates one when id is undefined. */
export function useSaveShiftTemplate(id, options) {
  return useSave(
    (values, config) =>
      id
        ? updateShiftTemplate(id, values)
        : createShiftTemplate(values, config),
    options,
  );
}

export function useShiftPlan(weekStart) {
  return usePagedQuery({
    queryKey: ['personnel', 'plan'],
    fetchPage: listShiftPlanRows,
    params: { weekStart },
    dependsOn: ['machines'],
    // The previous week's rows would show every day of this week as free.
    placeholderData: undefined,
  });
}

export function useAssignShift(options) {
  return useSave(assignShift, options);
}

/** Sends { templateId, personIds, dates, machine }. */
export function useAssignShifts({ skipConflicts, ...options }) {
  return useSave(
    ({ machine, ...values }, config) =>
      assignShifts(
        { ...values, machineId: machine?.id, skipConflicts },
        config,
      ),
    options,
  );
}

export function useRemoveShift(options) {
  return useSave(removeShift, options);
}

export function useCopyWeek(options) {
  return useSave(copyWeek, options);
}

/** Removes the shifts of { weekStart, personId }; without personId, everyone's. */
export function useClearWeek(params, options) {
  return useSave(() => clearWeek(params), options);
}
