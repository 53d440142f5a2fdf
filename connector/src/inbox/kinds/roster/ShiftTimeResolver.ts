import { addCalendarDays, listInstants } from '@shiftlark/domain/businessDate';

import { formatDate } from '../../../formatting';
import type { Table } from '../../../table/Table';
import { splitUtcOffset } from '../../../values/times';
import type { RosterValues } from './rosterColumns';

type TimeKey = 'start' | 'end';
type ShiftTimes = Pick<RosterValues, 'date' | 'endDate' | TimeKey>;

function getDate(times: ShiftTimes, key: TimeKey): string {
  if (key === 'start') return times.date;
  if (times.endDate && times.endDate > times.date) return times.endDate;
  const isOvernight = splitUtcOffset(times.end).time <= splitUtcOffset(times.start).time;
  return isOvernight ? addCalendarDays(times.date, 1) : times.date;
}

/** Turns a roster's wall-clock times into instants. */
export class ShiftTimeResolver {
  /** Zone lookups are slow, and a roster repeats few times. */
  private readonly instantsByDateTime = new Map<string, string[]>();

  constructor(private readonly timezone: string) {}

  /** Adds an error for each time that never happens, and a note for each that happens twice. */
  checkTimes(table: Table<RosterValues>): void {
    for (const row of table.selectRows('date', 'endDate', 'start', 'end')) {
      for (const key of ['start', 'end'] as const) {
        const instantCount = this.listCandidates(row.values, key).length;
        if (instantCount === 1) continue;

        const date = formatDate(getDate(row.values, key));
        if (instantCount > 1) {
          const message = `happens twice on ${date}, when the clocks go back. The first was used`;
          table.addNote(row, key, message);
        } else if (splitUtcOffset(row.values[key]).offset) {
          table.addError(row, key, `is not a time in ${this.timezone} on ${date}`);
        } else {
          table.addError(row, key, `does not happen on ${date}, because daylight saving skips it`);
        }
      }
    }
  }

  /** `times` must have passed `checkTimes`. */
  getInstant(times: ShiftTimes, key: TimeKey): string {
    const [instant] = this.listCandidates(times, key);
    if (!instant) throw new Error(`${key} (${times[key]}) has no instant on ${times.date}`);
    return instant;
  }

  private listCandidates(times: ShiftTimes, key: TimeKey): string[] {
    const date = getDate(times, key);
    const { time, offset } = splitUtcOffset(times[key]);
    const dateTime = `${date}T${time}`;
    const instants =
      this.instantsByDateTime.get(dateTime) ?? listInstants(date, time, this.timezone);
    this.instantsByDateTime.set(dateTime, instants);
    return instants.filter(
      (instant) => !offset || Date.parse(instant) === Date.parse(dateTime + offset),
    );
  }
}
