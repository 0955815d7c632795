import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

/** The instant on `day` at which the local clock shows `time` (`HH:mm`). */
function setTimeOfDay(day: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** For display and pickers. The day is fixed because today's clock change may skip `time`. */
export function parseTimeOfDay(time: string): Date {
  return setTimeOfDay(new Date(2025, 0, 15), time);
}

/** The local time of `date`, as `HH:mm`. */
export function getTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** The first instant later than `after` at which the local clock shows `time`. */
export function getNextOccurrence(time: string, after: Date): Date {
  const sameDayOccurrence = setTimeOfDay(after, time);
  return sameDayOccurrence > after ? sameDayOccurrence : setTimeOfDay(addDays(after, 1), time);
}
