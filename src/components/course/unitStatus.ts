import type { UnitStatus } from '../../../core/progress/units';

export const UNIT_STATUS_LABELS: Record<UnitStatus, string> = {
  locked: 'Locked',
  available: 'Available',
  in_progress: 'In progress',
  done: 'Done',
};
