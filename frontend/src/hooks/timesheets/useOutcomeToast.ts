import { useToast } from '../../contexts/ToastContext';
import { describeTimesheetError } from '../../formatting/timesheets';

export type ReportOutcome = (request: Promise<unknown>, successMessage: string) => Promise<void>;

/** Returns a function that reports how `request` ends, even after its button has left the screen. */
export function useOutcomeToast(): ReportOutcome {
  const showToast = useToast();
  return (request, successMessage) =>
    request.then(
      () => showToast({ tone: 'success', message: successMessage }),
      (error: Error) => showToast({ tone: 'error', message: describeTimesheetError(error) }),
    );
}
