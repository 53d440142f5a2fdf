import { CommonActions, type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { NotificationTarget } from '@shiftlark/domain/schemas/notification';
import { useEffect } from 'react';

import { useSession } from '../contexts/SessionContext';
import type { StackParamList } from './routes';

type Navigation = NavigationContainerRef<StackParamList>;
type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

function getTargetRoute(target: NotificationTarget): StackRoute {
  switch (target.kind) {
    case 'home':
      return { name: 'Tabs', params: { screen: 'Home' } };
    case 'shift':
      return { name: 'ShiftDetail', params: { shiftId: target.shiftId } };
    case 'roster':
      if (target.view === 'changes') return { name: 'RosterChanges' };
      return {
        name: 'Tabs',
        params: { screen: 'Roster', params: { segment: 'roster', date: target.date } },
      };
    case 'available_shifts': {
      const params = {
        segment: 'available',
        showsAllRequests: target.view === 'requests',
      } as const;
      return { name: 'Tabs', params: { screen: 'Roster', params } };
    }
    case 'posted_shifts':
      return { name: 'Requests' };
    case 'available_shift':
      return { name: 'AvailableShift', params: { shiftId: target.shiftId } };
    case 'find_cover':
      return { name: 'FindCover', params: { shiftId: target.shiftId } };
    case 'timesheet':
      return { name: 'TimesheetDetail', params: { date: target.date } };
    case 'review_list':
      return { name: 'ReviewList' };
    case 'team_today':
      return { name: 'TeamToday' };
    case 'pay_slip':
      return { name: 'PaySlip', params: { paySlipId: target.paySlipId } };
    case 'message_thread':
      return { name: 'MessageThread', params: { threadEmployeeId: target.threadEmployeeId } };
    case 'my_details':
      return { name: 'MyDetails' };
  }
}

/** Pushes a screen that has no `getId`, because `navigate` would reuse it for another record. */
function openRoute(navigation: Navigation, { name, params }: StackRoute): void {
  const currentRoute = navigation.getCurrentRoute();
  const isOpen =
    currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
  if (name === 'Tabs') navigation.dispatch(StackActions.popTo(name, params));
  else if (name === 'MessageThread')
    navigation.dispatch(CommonActions.navigate(name, params, { merge: true, pop: true }));
  else if (!isOpen) navigation.dispatch(StackActions.push(name, params));
}

/** Opens the screen of each tapped notification that belongs to the signed-in employee. */
export function useNotificationTaps(navigation: Navigation, isNavigationReady: boolean): void {
  const { employeeId, services } = useSession();

  useEffect(() => {
    if (!isNavigationReady) return;
    return services.notificationDisplay.onTap((tap) => {
      if (tap.employeeId === employeeId) openRoute(navigation, getTargetRoute(tap.target));
    });
  }, [employeeId, isNavigationReady, navigation, services]);
}
