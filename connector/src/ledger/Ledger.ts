import {
  type ExportedTimesheet,
  exportedTimesheetSchema,
} from '@shiftlark/domain/schemas/exportBatch';
import { memoize } from 'es-toolkit/function/memoize';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { payAmountSchema } from '../payroll/payLine';
import { type RuleTable, ruleTableSchema } from '../payroll/ruleTable';
import { hashJson } from './hashJson';
import { getLedgerPath, type LedgerScope, readLedgerFile } from './ledgerFiles';

const INDEX_FILE_NAME = 'index.json';

/** One timesheet as it was last delivered. Release 1 wrote none of the optional fields. */
const entrySchema = exportedTimesheetSchema
  .pick({
    employeeExternalId: true,
    ledgerKey: true,
    revision: true,
    workedMinutes: true,
    workPeriods: true,
  })
  .extend({
    /** Less than `revision` after a restore. */
    serverRevision: z.int().optional(),
    exportedAt: z.string().optional(),
    /** What payroll holds for the date, by category. */
    pay: z.object({ ruleTableId: z.string(), amounts: z.array(payAmountSchema) }).optional(),
    /** A restored server's different version of the date, which has not been delivered. */
    conflict: exportedTimesheetSchema.optional(),
  });
export type LedgerEntry = z.infer<typeof entrySchema>;

const entriesSchema = z.array(entrySchema);

const indexSchema = z.object({
  conflictDates: z.array(z.string()),
  ruleTables: z.record(z.string(), ruleTableSchema),
});
type LedgerIndex = z.infer<typeof indexSchema>;

type EmployeeIdentity = Pick<LedgerEntry, 'employeeExternalId' | 'ledgerKey'>;

export interface Conflict {
  timesheet: ExportedTimesheet;
  deliveredMinutes: number;
}

/** A record from release 1 has no `ledgerKey`. The upgrade set each key to the employee's number. */
function getEntryKey({ ledgerKey, employeeExternalId }: EmployeeIdentity): string {
  return ledgerKey ?? employeeExternalId;
}

/**
 * What payroll has received, in one file for each date. A date is read when first needed, and changes
 * stay in memory until a delivery stages `listChangedFiles`.
 */
export class Ledger {
  private readonly entriesByDate = new Map<string, Map<string, LedgerEntry>>();
  private readonly changedDates = new Set<string>();
  private readonly storedIndex: LedgerIndex;
  private readonly ruleTables: LedgerIndex['ruleTables'];
  private readonly getRuleTableId = memoize((table: RuleTable) => hashJson(table).slice(0, 12));

  constructor(private readonly scope: LedgerScope) {
    const index = readLedgerFile(scope, getLedgerPath(scope, INDEX_FILE_NAME), indexSchema);
    this.storedIndex = index ?? { conflictDates: [], ruleTables: {} };
    this.ruleTables = { ...this.storedIndex.ruleTables };
  }

  findEntry(employee: EmployeeIdentity, date: string): LedgerEntry | undefined {
    return this.loadDate(date).get(getEntryKey(employee));
  }

  saveEntry(entry: LedgerEntry, date: string): void {
    this.loadDate(date).set(getEntryKey(entry), entry);
    this.changedDates.add(date);
  }

  findRuleTable({ pay }: LedgerEntry): RuleTable | undefined {
    return pay && this.ruleTables[pay.ruleTableId];
  }

  /** Returns the `ruleTableId` of `ruleTable`. */
  saveRuleTable(ruleTable: RuleTable): string {
    const id = this.getRuleTableId(ruleTable);
    this.ruleTables[id] = ruleTable;
    return id;
  }

  listConflicts(): Conflict[] {
    return [...new Set([...this.storedIndex.conflictDates, ...this.changedDates])]
      .sort()
      .flatMap((date) => [...this.loadDate(date).values()])
      .flatMap(({ conflict, workedMinutes }) =>
        conflict ? { timesheet: conflict, deliveredMinutes: workedMinutes } : [],
      );
  }

  listChangedFiles(): { path: string; content: string }[] {
    const contentsByName = new Map<string, unknown>(
      [...this.changedDates].map((date) => [`${date}.json`, [...this.loadDate(date).values()]]),
    );
    const conflictDates = [...new Set(this.listConflicts().map(({ timesheet }) => timesheet.date))];
    const index: LedgerIndex = { conflictDates, ruleTables: this.ruleTables };
    if (!isEqual(index, this.storedIndex)) contentsByName.set(INDEX_FILE_NAME, index);

    return [...contentsByName].map(([name, content]) => ({
      path: getLedgerPath(this.scope, name),
      content: JSON.stringify(content),
    }));
  }

  private loadDate(date: string): Map<string, LedgerEntry> {
    const loadedEntries = this.entriesByDate.get(date);
    if (loadedEntries) return loadedEntries;

    const path = getLedgerPath(this.scope, `${date}.json`);
    const storedEntries = readLedgerFile(this.scope, path, entriesSchema) ?? [];
    const entries = new Map(storedEntries.map((entry) => [getEntryKey(entry), entry]));
    this.entriesByDate.set(date, entries);
    return entries;
  }
}
