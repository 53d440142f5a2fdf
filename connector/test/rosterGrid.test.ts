import { describe, expect } from 'vitest';

import { itWithEmployee as it } from './support/fixtures';
import { answerQuestion } from './support/questions';
import { listShiftTimes } from './support/rosterFiles';

const HEADER = 'Name,Mon 15/3,Tue 16/3,Wed 17/3';

it('reads a shift from each range of times', async ({ computer, numberedEmployee }) => {
  await computer.syncFile('roster.csv', [
    'Name,Mon 8/3,Tue 9/3,Wed 10/3,Thu 11/3,Fri 12/3',
    'Priya Nair,9:00 AM - 5:00 PM,OFF,"11am-3pm, 5pm-10pm",A/L,6pm-2am',
  ]);

  expect(await listShiftTimes(numberedEmployee)).toEqual([
    '2027-03-08 09:00 to 2027-03-08 17:00',
    '2027-03-10 11:00 to 2027-03-10 15:00',
    '2027-03-10 17:00 to 2027-03-10 22:00',
    '2027-03-12 18:00 to 2027-03-13 02:00',
  ]);
});

it('cancels the shift of a last day on which nobody works', async ({ computer }) => {
  await computer.syncFile('roster.csv', [HEADER, 'Priya Nair,9am-5pm,,9am-5pm']);

  const { summary } = await computer.syncFile('roster.csv', [HEADER, 'Priya Nair,9am-5pm,,OFF']);

  expect(summary).toContain('1 cancelled, 1 unchanged');
});

it('ignores a heading between the people', async ({ computer }) => {
  const result = await computer.syncFile('roster.csv', [
    HEADER,
    'Kitchen,,,',
    'Priya Nair,9am-5pm,,',
  ]);

  expect(result).toMatchObject({ exitCode: 0, details: [] });
});

it('rejects times in a row without a name', async ({ computer }) => {
  const { details } = await computer.syncFile('roster.csv', [
    HEADER,
    'Priya Nair,7am-11am,,',
    ',5pm-9pm,,',
  ]);

  expect(details).toEqual([
    'Row 3, Name: The empty cell must be filled in. For available shifts, write Open.',
  ]);
});

describe('column headers', () => {
  it.for([
    'Name,2027-03-15,2027-03-16,2027-03-17',
    'Staff,15-Mar,16-Mar,17-Mar',
    'Nurse,15/03/2027,16/03/2027,17/03/2027',
    'Name,15/3 (Mon),16/3 (Tue),17/3 (Wed)',
    ',Monday 15th March,Tuesday 16th March,Wednesday 17th March',
    'Name,Mon,Tue,Wed\n,15/3,16/3,17/3',
    'Name,Mon 8/3,Tue 9/3,Wed 10/3\nPriya Nair,OFF,,\n\nName,Mon - 15/03,Tue - 16/03,Wed - 17/03',
  ])('reads the dates of %j', async (headers, { computer, numberedEmployee }) => {
    await computer.syncFile('roster.csv', [headers, 'Priya Nair,,9am-5pm,']);

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-16 09:00 to 2027-03-16 17:00',
    ]);
  });

  it('crosses the end of a year', async ({ computer, numberedEmployee }) => {
    await computer.syncFile('roster.csv', ['Name,Thu 31/12,Fri 1/1', 'Priya Nair,9am-1pm,9am-1pm']);

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2026-12-31 09:00 to 2026-12-31 13:00',
      '2027-01-01 09:00 to 2027-01-01 13:00',
    ]);
  });

  it("takes the dates of bare weekdays from the file's name", async ({
    computer,
    numberedEmployee,
  }) => {
    await computer.syncFile('roster-2027-03-15-2027-03-21.csv', [
      'Name,Monday,Friday',
      'Priya Nair,,9am-5pm',
    ]);

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-19 09:00 to 2027-03-19 17:00',
    ]);
  });

  it('asks for the date of bare weekdays', async ({ computer, numberedEmployee }) => {
    await computer.syncFile('roster.csv', ['Name,Monday,Friday', 'Priya Nair,,9am-5pm']);

    await answerQuestion(computer, '15/3/2027');

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-19 09:00 to 2027-03-19 17:00',
    ]);
  });

  it('rejects a weekday that fits only another year', async ({ computer }) => {
    const { details } = await computer.syncFile('roster.csv', [
      'Name,Mon 15/3,Tue 17/3',
      'Priya Nair,,9am-5pm',
    ]);

    expect(details).toEqual([
      'The column "Tue 17/3" has the wrong day of the week: 17 Mar 2027 is a Wednesday.',
    ]);
  });
});

describe('a cell that is not a range of times', () => {
  it('gets one question for each distinct value', async ({ computer }) => {
    const { details } = await computer.syncFile('roster.csv', [
      HEADER,
      'Priya Nair,7-3,5pm-close,7-3',
    ]);

    expect(details.filter((line) => line.endsWith('?'))).toEqual([
      'What times does "7-3" mean?',
      'What times does "5pm-close" mean?',
    ]);
  });

  it("is read through the layout's values for Shift", async ({ computer, numberedEmployee }) => {
    computer.writeConfiguration({
      layouts: { roster: { columns: { Shift: { values: { E: '7am-3pm' } } } } },
    });

    await computer.syncFile('roster.csv', [HEADER, 'Priya Nair,E,,']);

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-15 07:00 to 2027-03-15 15:00',
    ]);
  });

  it('has the remembered meaning in the next file', async ({ computer, numberedEmployee }) => {
    await computer.syncFile('roster.csv', [HEADER, 'Priya Nair,7-3,,']);
    await answerQuestion(computer, '07:00-15:00');

    await computer.syncFile('roster.csv', [HEADER, 'Priya Nair,,7-3,']);

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-16 07:00 to 2027-03-16 15:00',
    ]);
  });

  it('is asked about again after an answer without am or pm', async ({ computer }) => {
    await computer.syncFile('roster.csv', [HEADER, 'Priya Nair,7-3,,']);

    const { exitCode, resultLines } = await answerQuestion(computer, '7:00-3:00');

    expect(exitCode).toBe(1);
    expect(resultLines).toContain(
      'The answer "7:00-3:00" is not a start and an end with am or pm. What times does "7-3" mean?',
    );
  });
});
