import { randomUUID } from 'node:crypto';

import type { Page } from '@shiftlark/domain/schemas/common';
import type { ShiftCover, TeamAbsence } from '@shiftlark/domain/schemas/cover';
import type { Shift } from '@shiftlark/domain/schemas/shift';

import { type ApiClient, requireSuccess } from '../harness/apiClient';
import { disableManagerDecisions, openRoster, publishShifts } from '../harness/rosterSteps';
import { createSeededClient, type Scene } from '../harness/scenes';
import {
  defineScene,
  disconnectPhone,
  EMPLOYEE,
  MANAGER,
  NEW_STARTER,
  openManagerTool,
  pressButton,
  scrollToText,
  selectOption,
  type Step,
  waitForToastToHide,
} from '../harness/sceneSteps';
import { toSeedInterval } from '../seed/regularShifts';
import { STAFF } from '../seed/staff';

const openForm = pressButton('I can’t work this shift');
const selectSick = selectOption('Sick or injured');
const sendReport = pressButton('Tell my managers');
const reportAbsence = [openForm, selectSick, sendReport];
const openFindCover = pressButton(/Ben Taufa/);
const requestLeave: Step = ({ phone }) => phone.page.getByRole('switch').click();

async function getFirstAbsence(manager: ApiClient): Promise<TeamAbsence | undefined> {
  return (await requireSuccess(manager.get<Page<TeamAbsence>>('/absences'))).items[0];
}

const acknowledgeAbsence: Step = async ({ api }) => {
  const manager = await createSeededClient(api, MANAGER);
  const absence = await getFirstAbsence(manager);
  await requireSuccess(manager.post(`/absences/${absence?.id}/acknowledgement`));
};

const offerShiftToNewStarter: Step = async ({ api }) => {
  const manager = await createSeededClient(api, MANAGER);
  const path = `/shifts/${(await getFirstAbsence(manager))?.shiftId}`;
  const { candidates } = await requireSuccess(manager.get<ShiftCover>(`${path}/cover`));
  const employeeId = candidates.find(({ externalId }) => externalId === NEW_STARTER)?.id;
  await requireSuccess(manager.post(`${path}/direct-offer`, { employeeId }));
};

const reportTodayAbsence: Step = async ({ api }) => {
  const employee = await createSeededClient(api, EMPLOYEE);
  const { items } = await requireSuccess(
    employee.get<Page<Shift>>('/shifts?from=2027-03-10&to=2027-03-10'),
  );
  const subject = { shiftId: items[0]?.id, employeeId: items[0]?.employeeId };
  await requireSuccess(
    employee.post('/absences', { ...subject, id: randomUUID(), reason: 'caring', note: '' }),
  );
};

const rosterEveryone = publishShifts(
  ...STAFF.map(({ employee: { externalId } }) => ({
    externalId: `stocktake-${externalId}`,
    employeeExternalId: externalId,
    ...toSeedInterval('2027-03-13', '05:00', '06:30'),
    role: 'Stocktake',
    location: 'The Wharf',
  })),
);

const openRecordForm = [
  openFindCover,
  pressButton('Give shift to Sam Walsh'),
  pressButton('Give shift'),
  pressButton('Record an absence'),
];

export const scenes: Scene[] = [
  defineScene('absence-home', EMPLOYEE, scrollToText('I can’t work this shift')),
  defineScene('absence-form', EMPLOYEE, openForm),
  defineScene('absence-form-leave', EMPLOYEE, openForm, selectSick, requestLeave),
  defineScene('absence-form-invalid', EMPLOYEE, openForm, sendReport),
  defineScene('absence-form-offline', EMPLOYEE, openForm, disconnectPhone),
  defineScene('absence-not-sent', EMPLOYEE, disconnectPhone, ...reportAbsence),
  defineScene(
    'absence-sent',
    EMPLOYEE,
    ...reportAbsence,
    scrollToText('No manager has seen this yet'),
  ),
  defineScene(
    'absence-seen',
    EMPLOYEE,
    ...reportAbsence,
    scrollToText('No manager has seen this yet'),
    acknowledgeAbsence,
    ({ phone }) => phone.tapNotification('knows you can’t work'),
  ),
  defineScene(
    'absence-home-on-shift',
    EMPLOYEE,
    pressButton('Clock on'),
    scrollToText('I can’t finish my shift'),
  ),
  defineScene('absence-shift', EMPLOYEE, openRoster, pressButton(/2:00.am Sat/)),

  defineScene('cover-home', MANAGER, scrollToText('Needs cover')),
  defineScene(
    'cover-team-today',
    MANAGER,
    reportTodayAbsence,
    pressButton('Team today'),
    scrollToText('Absent'),
  ),
  defineScene('cover', MANAGER, openFindCover),
  defineScene('cover-offered', MANAGER, openFindCover, pressButton('Offer to Noah Kelly')),
  defineScene(
    'cover-confirmation',
    MANAGER,
    openFindCover,
    pressButton('Give shift to Noah Kelly'),
  ),
  defineScene('cover-given', MANAGER, ...openRecordForm.slice(0, -1)),
  defineScene('cover-nobody-free', MANAGER, rosterEveryone, openFindCover),
  defineScene('cover-office-decides', MANAGER, disableManagerDecisions, openFindCover),
  defineScene('cover-offline', MANAGER, disconnectPhone, openFindCover),
  defineScene(
    'cover-unfilled',
    MANAGER,
    openManagerTool('Posted shifts'),
    pressButton(/^Find cover/),
  ),
  defineScene('cover-record-absence', MANAGER, ...openRecordForm, waitForToastToHide),
  defineScene('cover-direct-offer', NEW_STARTER, offerShiftToNewStarter, ({ phone }) =>
    phone.tapNotification('can you work this shift?'),
  ),
];
