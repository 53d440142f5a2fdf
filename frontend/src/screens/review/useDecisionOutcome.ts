import { type ReportOutcome, useOutcomeToast } from '../../hooks/timesheets/useOutcomeToast';
import { useAppNavigation } from '../../navigation/routes';

/** Like `useOutcomeToast`, but a success also returns a manager to the review list that they came from. */
export function useDecisionOutcome(): ReportOutcome {
  const navigation = useAppNavigation();
  const reportOutcome = useOutcomeToast();

  function returnToReviewList(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (navigation.isFocused() && previousRoute?.name === 'ReviewList') navigation.goBack();
  }

  return (request, successMessage) =>
    reportOutcome(request.then(returnToReviewList), successMessage);
}
