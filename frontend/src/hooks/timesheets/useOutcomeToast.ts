import { useToast } from '../../contexts/ToastContext';
import { describeTimesheetError } from '../../formatting/timesheets';

/** Returns a function that reports how `request` ends, even after its button has left the screen. */
export function useOutcomeToast(): (
  request: Promise<unknown>,
  successMessage: string,
) => Promise<void> {
  const showToast = useToast();
  return (request, successMessage) =>
    request.then(
      () => showToast({ tone: 'success', message: successMessage }),
      (error: Error) => showToast({ tone: 'error', message: describeTimesheetError(error) }),
    );
}
