import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import { buildAbsentShift } from '../support/absences';
import {
  fillField,
  pressButton,
  pressElement,
  selectOption,
  setTime,
  setValue,
} from '../support/actions';
import { buildShift, setRoster } from '../support/shifts';
import { createSignedInPhone, dropNextResponse, renderApp } from '../support/testPhone';

/** Starts on Home with `shift`, which is today from 09:00 to 17:00 by default. */
async function renderHome(shift = buildShift()) {
  const phone = await createSignedInPhone();
  setRoster(phone.server, { shifts: [shift] });
  phone.server.setHandler('POST /absences', () => {
    const absentShift = buildAbsentShift(shift);
    setRoster(phone.server, { shifts: [absentShift] });
    return absentShift.absence;
  });
  await renderApp(phone);
  return phone;
}

async function openFormAsSick(buttonName = 'I can’t work this shift') {
  await pressButton(buttonName);
  await selectOption('Sick or injured');
}

describe('the absence form', () => {
  it('requires a reason', async () => {
    await renderHome();
    await pressButton('I can’t work this shift');

    await pressButton('Tell my managers');

    expect(screen.getByText('Choose a reason')).toBeOnTheScreen();
  });

  it('requires the type of requested leave', async () => {
    await renderHome();
    await openFormAsSick();
    await pressElement(screen.getByText('Request leave'));

    await pressButton('Tell my managers');

    expect(screen.getByText('Say which type of leave this is')).toBeOnTheScreen();
  });

  it('shows an error and keeps the note when offline', async () => {
    const { services } = await renderHome();
    await setValue(services.isOnline, false);
    await openFormAsSick();
    await fillField('Note (optional)', 'Migraine');

    await pressButton('Tell my managers');

    expect(screen.getByText('Not sent. Phone your manager now.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Migraine')).toBeOnTheScreen();
  });

  it('shows the stored absence when only the response is lost', async () => {
    const { server } = await renderHome();
    dropNextResponse(server, 'POST /absences');
    await openFormAsSick();

    await pressButton('Tell my managers');

    expect(screen.getByText('No manager has seen this yet')).toBeOnTheScreen();
  });

  it('requests leave for only the rest of a shift in progress', async () => {
    const { server } = await renderHome();
    await pressButton('Clock on');
    await setTime('12:30');
    await openFormAsSick('I can’t finish my shift');
    await pressElement(screen.getByText('Request leave'));
    await fillField('Type of leave', 'Sick leave');

    await pressButton('Tell my managers');

    expect(server.listRequests('POST /absences')).toMatchObject([
      { body: { leave: { type: 'Sick leave', startTime: '12:30', endTime: '17:00' } } },
    ]);
  });
});

describe("the employee's own absence", () => {
  it('shows on Home which manager has seen it', async () => {
    const seenFields = { seenAt: toTestInstant('08:05'), seenByName: 'Grace Chen' };

    await renderHome(buildAbsentShift(buildShift(), seenFields));

    expect(screen.getByText('Seen by Grace Chen')).toBeOnTheScreen();
  });

  it('can be withdrawn from its shift', async () => {
    const shift = buildShift();
    const absentShift = buildAbsentShift(shift);
    const { server } = await renderHome(absentShift);
    server.setHandler(`POST /absences/${absentShift.absence.id}/withdrawal`, () => {
      setRoster(server, { shifts: [shift] });
      return absentShift.absence;
    });
    await pressButton(/You can’t work/);

    await pressButton('I can work after all');
    await pressButton('I’ll work it');

    expect(screen.getByText('I can’t work this shift')).toBeOnTheScreen();
  });
});
