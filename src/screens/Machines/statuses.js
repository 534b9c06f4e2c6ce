import { t } from 'i18next';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

/** The look of each machine status: an icon, a theme tone and a theme colour. */
export const MACHINE_STATUSES = {
  running: { icon: Play, tone: 'success', color: 'success' },
  idle: { icon: Pause, tone: 'neutral', color: 'slate' },
  maintenance: { icon: Wrench, tone: 'warning', color: 'warning' },
  fault: { icon: TriangleAlert, tone: 'danger', color: 'danger' },
};

export const UNRESOLVED_STATUSES = ['open', 'in_progress'];
export const CLOSED_STATUSES = ['resolved', 'cancelled'];

export const KIND_ICONS = { fault: TriangleAlert, planned: Wrench };

const RECORD_TONES = {
  fault: { open: 'danger', in_progress: 'warning', resolved: 'success' },
  planned: {
    open: 'info',
    in_progress: 'warning',
    resolved: 'success',
    cancelled: 'neutral',
  },
};

/** Returns the props of a machine's StatusChip. */
export function getMachineStatus({ status, active }) {
  return {
    label: t(active ? `machines.statuses.${status}` : 'common.inactive'),
    tone: MACHINE_STATUSES[status].tone,
  };
}

/** Returns the props of a maintenance record's StatusChip. */
export function getRecordStatus({ kind, status }) {
  return {
    label: t(`machines.${kind}.statuses.${status}`),
    tone: RECORD_TONES[kind][status],
  };
}

export function getRecordTitle({ kind, description }) {
  return description ?? t(`machines.${kind}.name`);
}

/** Returns when the record stopped its machine, or null if it has not. */
export function getDowntimeStart({ kind, createdAt, startedAt }) {
  return kind === 'fault' ? createdAt : startedAt;
}
