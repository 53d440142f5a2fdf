import { type Absence, absenceSchema, type NewAbsence } from '@shiftlark/domain/schemas/absence';
import { type TeamAbsence, teamAbsenceSchema } from '@shiftlark/domain/schemas/cover';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array/keyBy';
import { useEffect } from 'react';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation, useRecordId } from './useAppMutation';
import { useCurrentTime } from './useCurrentTime';

/** A manager's list. `select` excludes shifts that have ended, so the cached list stays correct offline. */
export function useAbsences(): UseQueryResult<TeamAbsence[]> {
  const { api } = useSession();
  const now = useCurrentTime().toISOString();
  return useQuery({
    queryKey: queryKeys.absences,
    queryFn: () => api.getAllItems('/absences', teamAbsenceSchema),
    select: (absences) => absences.filter(({ shift }) => shift.end > now),
  });
}

/** The latest absence from each shift that needs cover, earliest shift first. */
export function useUncoveredAbsences(): TeamAbsence[] {
  const { data: absences = [] } = useAbsences();
  const uncoveredAbsences = absences.filter(({ coveredBy }) => coveredBy === null);
  return Object.values(keyBy(uncoveredAbsences, ({ shiftId }) => shiftId));
}

/** An absence is never queued: one that arrived hours later would leave the shift uncovered. */
export function useReportAbsence(
  subject: Pick<NewAbsence, 'shiftId' | 'employeeId'>,
  successMessage: string,
): AppMutation<Pick<NewAbsence, 'reason' | 'note' | 'leave'>> {
  const { api } = useSession();
  const id = useRecordId();
  return useAppMutation({
    isForm: true,
    mutationFn: (fields) => api.post('/absences', absenceSchema, { ...fields, ...subject, id }),
    invalidatedKey: queryKeys.roster,
    successMessage,
    errorMessages: {
      not_found: 'This shift has been given to someone else.',
      shift_not_rostered: 'This shift has been cancelled or given to someone else.',
      shift_ended: 'This shift has already finished.',
      absence_exists: 'This absence is already recorded.',
      id_conflict: 'Your first try was saved, without these changes.',
      leave_overlap: 'You already have leave or a request for that time. Turn off Request leave.',
      employment_ended: 'This shift is after your last day. Turn off Request leave.',
    },
  });
}

export function useWithdrawAbsence(absenceId: string): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/absences/${absenceId}/withdrawal`, absenceSchema),
    invalidatedKey: queryKeys.roster,
    successMessage: 'The shift no longer needs cover.',
    errorPrefix: 'Not changed. ',
    errorMessages: {
      shift_not_rostered: 'This shift has been cancelled or given to someone else.',
      shift_ended: 'This shift has already finished.',
    },
  });
}

/** Acknowledges a displayed `absence`. After a failure, each new `fetchedAt` causes a retry. */
export function useAbsenceAcknowledgement(absence: Absence, fetchedAt: number): void {
  const { api, employeeId } = useSession();
  const { mutate } = useMutation({
    mutationFn: () => api.post(`/absences/${absence.id}/acknowledgement`, absenceSchema),
  });
  const isUnseen = absence.seenAt === null && absence.employeeId !== employeeId;

  useEffect(() => {
    if (isUnseen) mutate();
  }, [isUnseen, fetchedAt, mutate]);
}
