import {
  getStateAfter,
  listKindsForPress,
  mergeClockEvents,
} from '@shiftlark/domain/clock/clockState';
import { isBehindServerTime } from '@shiftlark/domain/clock/eventRejection';
import { findOpenWorkPeriod } from '@shiftlark/domain/hours/workPeriod';
import type { ClockEvent, PressKind, SyncResult } from '@shiftlark/domain/schemas/clockEvent';
import { takeWhile } from 'es-toolkit/array/takeWhile';

import type { LocalDatabase } from '../LocalDatabase';
import type { LocationFix, SqlConnection } from '../Services';

/** Synced events are listed for this many days, because the server's copies may not be fetched yet. */
const RECENT_DAY_COUNT = 35;
/** Synced events are kept for this many days, to resend to a server that was restored from a backup. */
const RETENTION_DAY_COUNT = 90;

const EVENT_COLUMNS = `
  id, employee_id as employeeId, kind, at, date, sequence_number as sequenceNumber,
  shift_on_event_id as shiftOnEventId, shift_id as shiftId, lat, lng, accuracy_m as accuracyM,
  captured_offline as capturedOffline, is_location_mocked as isLocationMocked,
  has_clock_skew as hasClockSkew, is_manual_entry as isManualEntry,
  sync_state as syncState, rejection_reason as rejectionReason`;

const NEW_EVENT_DEFAULTS = {
  lat: null,
  lng: null,
  accuracyM: null,
  isLocationMocked: false,
  syncState: 'local',
  rejectionReason: null,
  durationMinutes: null,
  isManualEntry: false,
} as const;

type BooleanColumn = 'capturedOffline' | 'isLocationMocked' | 'hasClockSkew' | 'isManualEntry';
type EventRow = Omit<ClockEvent, BooleanColumn | 'durationMinutes'> & Record<BooleanColumn, 0 | 1>;

export interface Press extends Pick<
  ClockEvent,
  'at' | 'date' | 'shiftId' | 'capturedOffline' | 'isManualEntry'
> {
  kind: PressKind;
}

function toClockEvent(row: EventRow): ClockEvent {
  return {
    ...NEW_EVENT_DEFAULTS,
    ...row,
    capturedOffline: row.capturedOffline === 1,
    isLocationMocked: row.isLocationMocked === 1,
    hasClockSkew: row.hasClockSkew === 1,
    isManualEntry: row.isManualEntry === 1,
  };
}

async function isClockBehind(connection: SqlConnection, pressedAt: string): Promise<boolean> {
  const rows = await connection.query<{ lastSeen: string }>(
    'select last_seen as lastSeen from server_time',
  );
  return rows.some(({ lastSeen }) => isBehindServerTime(pressedAt, lastSeen));
}

/** One employee's clock events on this phone. An event stays queued until it has a sync result. */
export class ClockQueue {
  // Not persisted: after an app kill the set is empty, and the event syncs with no position.
  private readonly idsAwaitingPosition = new Set<string>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly employeeId: string,
    private readonly createId: () => string,
  ) {}

  /**
   * Saves the events of `press` and returns them, or none when the press is invalid. The state check
   * shares their transaction, so a double tap saves once. Call `attachPosition` next, except for a
   * manual entry, which has no position.
   */
  savePress(press: Press, serverEvents: ClockEvent[]): Promise<ClockEvent[]> {
    return this.database.runInTransaction(async (connection) => {
      const localEvents = await this.listLatestWorkPeriodEvents(connection);
      const openWorkPeriod = findOpenWorkPeriod(mergeClockEvents(serverEvents, localEvents));
      const kinds = listKindsForPress(getStateAfter(openWorkPeriod?.events.at(-1)), press.kind);
      const hasClockSkew = !press.isManualEntry && (await isClockBehind(connection, press.at));

      const savedEvents: ClockEvent[] = [];
      for (const kind of kinds) {
        const id = this.createId();
        const { date, shiftOnEventId } = openWorkPeriod ?? { date: press.date, shiftOnEventId: id };
        if (!press.isManualEntry) this.idsAwaitingPosition.add(id);
        savedEvents.push(
          await this.insertEvent(connection, {
            ...press,
            id,
            kind,
            date,
            shiftOnEventId,
            hasClockSkew,
          }),
        );
      }
      return savedEvents;
    });
  }

  /**
   * Stores `fix`, if there is one, and returns the events that changed. Releases `events` for sync
   * even when that write fails.
   */
  async attachPosition(events: ClockEvent[], fix: LocationFix | null): Promise<ClockEvent[]> {
    const ids = events.map((event) => event.id);
    try {
      if (!fix) return [];
      const rows = await this.database.query<EventRow>(
        `update clock_events set lat = ?, lng = ?, accuracy_m = ?, is_location_mocked = ?
         where id in (select value from json_each(?)) returning ${EVENT_COLUMNS}`,
        [fix.lat, fix.lng, fix.accuracyM, Number(fix.isLocationMocked), JSON.stringify(ids)],
      );
      return rows.map(toClockEvent);
    } finally {
      for (const id of ids) this.idsAwaitingPosition.delete(id);
    }
  }

  /** Stores `serverTime` for the clock skew check of later events, and deletes the expired events. */
  async saveServerTime(serverTime: string): Promise<void> {
    await this.database.query('insert or replace into server_time values (1, ?)', [serverTime]);
    await this.deleteExpiredEvents(serverTime);
  }

  /** Lists every queued or rejected event, and the recent synced ones. */
  async listEvents(): Promise<ClockEvent[]> {
    const rows = await this.database.query<EventRow>(
      `select ${EVENT_COLUMNS} from clock_events
       where employee_id = ?1 and (sync_state != 'synced' or date > (
         select date(max(date), '-${RECENT_DAY_COUNT} days') from clock_events
         where employee_id = ?1 and sync_state = 'synced'))
       order by sequence_number`,
      [this.employeeId],
    );
    return rows.map(toClockEvent);
  }

  /** Lists the queued events that precede the first event in `idsAwaitingPosition`. */
  async listSendableEvents(): Promise<ClockEvent[]> {
    const rows = await this.database.query<EventRow>(
      `select ${EVENT_COLUMNS} from clock_events
       where employee_id = ? and sync_state = 'local' order by sequence_number`,
      [this.employeeId],
    );
    return takeWhile(rows, (row) => !this.idsAwaitingPosition.has(row.id)).map(toClockEvent);
  }

  async saveSyncResults(results: SyncResult[]): Promise<void> {
    await this.database.query(
      `update clock_events
       set sync_state = result.value ->> 'syncState',
           rejection_reason = result.value ->> 'rejectionReason',
           synced_at = (select last_seen from server_time)
       from json_each(?) as result where clock_events.id = result.value ->> 'id'`,
      [JSON.stringify(results)],
    );
  }

  async findLastSyncedEvent(): Promise<ClockEvent | undefined> {
    const [row] = await this.database.query<EventRow>(
      `select ${EVENT_COLUMNS} from clock_events
       where employee_id = ? and sync_state = 'synced' order by sequence_number desc limit 1`,
      [this.employeeId],
    );
    return row && toClockEvent(row);
  }

  /** Queues a synced work period again, for a server that was restored from an earlier backup. */
  async requeueWorkPeriod(shiftOnEventId: string): Promise<void> {
    await this.database.query(
      `update clock_events set sync_state = 'local'
       where employee_id = ? and sync_state = 'synced' and shift_on_event_id = ?`,
      [this.employeeId, shiftOnEventId],
    );
  }

  /**
   * Deletes every employee's work periods that were synced over `RETENTION_DAY_COUNT` days before
   * `serverTime`. Only whole work periods are deleted, because a part of one could not be resent.
   */
  private async deleteExpiredEvents(serverTime: string): Promise<void> {
    await this.database.query(
      `delete from clock_events where sync_state = 'synced' and shift_on_event_id in (
         select shift_on_event_id from clock_events group by shift_on_event_id
         having sum(sync_state = 'local') = 0
           and max(coalesce(synced_at, at)) < date(?, '-${RETENTION_DAY_COUNT} days'))`,
      [serverTime],
    );
  }

  /** Builds the event itself, because reading the row back would delay the press by two native calls. */
  private async insertEvent(
    connection: SqlConnection,
    fields: Press & Pick<ClockEvent, 'id' | 'shiftOnEventId' | 'hasClockSkew'>,
  ): Promise<ClockEvent> {
    const { employeeId } = this;
    const { id, kind, at, date, shiftOnEventId, shiftId } = fields;
    const flags = [fields.capturedOffline, fields.hasClockSkew, fields.isManualEntry ?? false];
    const sequenceNumber = await connection.insert(
      `insert into clock_events
         (id, employee_id, kind, at, date, shift_on_event_id, shift_id,
          captured_offline, has_clock_skew, is_manual_entry)
       values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, employeeId, kind, at, date, shiftOnEventId, shiftId, ...flags.map(Number)],
    );
    return { ...NEW_EVENT_DEFAULTS, ...fields, employeeId, sequenceNumber };
  }

  private async listLatestWorkPeriodEvents(connection: SqlConnection): Promise<ClockEvent[]> {
    const rows = await connection.query<EventRow>(
      `select ${EVENT_COLUMNS} from clock_events
       where employee_id = ?1 and at >= (
         select coalesce(max(at), '') from clock_events
         where employee_id = ?1 and kind = 'shift_on' and sync_state != 'rejected')`,
      [this.employeeId],
    );
    return rows.map(toClockEvent);
  }
}
