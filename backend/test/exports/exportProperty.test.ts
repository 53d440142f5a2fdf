import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { range, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { runPayDayExport } from '../../../dev/harness/payDayExport';
import { createTestBusiness, createTestEmployee } from '../../../dev/harness/testAccounts';
import { listClockEvents, listTimesheets, syncClockEvents } from '../support/clockRequests';
import { postCorrectionDecision, submitCorrection } from '../support/correctionRequests';
import { acknowledgeBatch, pullBatch } from '../support/exportRequests';
import { it } from '../support/fixtures';

const DATES = ['2027-03-08', '2027-03-09'];
const FIRST_HOUR = 10;

const pullsArbitrary = fc.array(
  fc.record({
    timesheetEndDate: fc.constantFrom(...DATES, undefined),
    isAcknowledged: fc.boolean(),
  }),
  { maxLength: 2 },
);

/** A change has two requests. Pulls run between them, at the same time as the second, and after it. */
const stepArbitrary = fc.record({
  kind: fc.constantFrom('clocking', 'approved', 'declined'),
  date: fc.constantFrom(...DATES),
  minutes: fc.integer({ min: 10, max: 59 }),
  pullsBetween: pullsArbitrary,
  pullsDuring: pullsArbitrary,
  pullsAfter: pullsArbitrary,
});

/** Clocks on or submits a correction, and returns the function that clocks off or decides. */
async function startChange({ employee, manager }, { kind, date, minutes }, hour) {
  const [start, end] = [`${hour}:00`, `${hour}:${minutes}`];
  if (kind === 'clocking') {
    const events = buildWorkPeriod({ date, start, end });
    // A work period on an earlier date is accepted only whole.
    if (date === DATES.at(-1)) await syncClockEvents(employee, events.slice(0, 1));
    return () => syncClockEvents(employee, events);
  }
  const correction = await submitCorrection(employee, { date, times: [[start, end]] });
  return () =>
    requireSuccess(
      postCorrectionDecision(manager, correction, { status: kind, reason: 'Checked' }),
    );
}

/** Returns the distinct batches that a connector received. */
async function runSteps(connector, accounts, steps) {
  const batchesById = new Map();
  function storeBatch(batch) {
    if (batchesById.has(batch.id)) expect(batch).toEqual(batchesById.get(batch.id));
    batchesById.set(batch.id, batch);
  }
  async function runPull({ timesheetEndDate, isAcknowledged }) {
    const batch = await pullBatch(connector, { timesheetEndDate });
    if (!batch) return;
    storeBatch(batch);
    if (isAcknowledged) await requireSuccess(acknowledgeBatch(connector, batch));
  }

  for (const [index, step] of steps.entries()) {
    const finishChange = await startChange(accounts, step, FIRST_HOUR + index);
    for (const pull of step.pullsBetween) await runPull(pull);
    await Promise.all([finishChange(), ...step.pullsDuring.map(runPull)]);
    for (const pull of step.pullsAfter) await runPull(pull);
  }
  for (const batch of await runPayDayExport(connector, DATES.at(-1))) storeBatch(batch);
  return [...batchesById.values()];
}

it('exports every minute and event once, for any order of changes, pulls and lost acknowledgements', async ({
  api,
}) => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), async (steps) => {
      const business = await createTestBusiness(api);
      const employee = await createTestEmployee(business, { defaultBreakMinutes: 30 });
      const manager = await createTestEmployee(business, { role: 'manager' });

      const batches = await runSteps(business.connector, { employee, manager }, steps);

      const records = batches.flatMap((batch) => batch.timesheets);
      for (const { id, status, workedMinutes } of await listTimesheets(employee, ...DATES)) {
        const revisions = records.filter((record) => record.id === id);
        expect(sumBy(revisions, (record) => record.deltaMinutes)).toBe(workedMinutes);
        expect(sortBy(revisions, ['revision']).map((record) => record.revision)).toEqual(
          range(1, revisions.length + 1),
        );
        expect(status).toBe('exported');
      }
      const events = await listClockEvents(employee, ...DATES);
      const exportedEvents = batches.flatMap((batch) => batch.clockEvents);
      expect(exportedEvents.map(({ id }) => id).sort()).toEqual(events.map(({ id }) => id).sort());
    }),
    { seed: 20270321, numRuns: 15 },
  );
});
