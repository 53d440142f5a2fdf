import { buildCorrection } from '@shiftlark/domain/testing/correctionBuilders';

/** Serves `corrections`, adds each posted id to them once, and lets it be withdrawn. */
export function addCorrectionRoutes(server, corrections) {
  server.setItems('/timesheet-corrections', corrections);
  server.setHandler('POST /timesheet-corrections', ({ body }) => {
    const storedCorrection = corrections.find(({ id }) => id === body.id);
    if (storedCorrection) return storedCorrection;

    const correction = buildCorrection({ ...body, status: 'pending' });
    corrections.push(correction);
    server.setHandler(`POST /timesheet-corrections/${body.id}/withdrawal`, () =>
      Object.assign(correction, { status: 'withdrawn' }),
    );
    return correction;
  });
}
