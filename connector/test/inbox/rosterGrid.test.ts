import { describe, expect } from 'vitest';

import { itWithEmployee as it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';
import { listShiftTimes } from '../support/rosterFiles';

const HEADER = 'Name,Mon 15/3,Tue 16/3,Wed 17/3';

it('reads a shift from each range of times', async ({ cli, numberedEmployee }) => {
  await cli.syncFile('roster.csv', [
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

it('cancels the shift of a last day on which nobody works', async ({ cli }) => {
  await cli.syncFile('roster.csv', [HEADER, 'Priya Nair,9am-5pm,,9am-5pm']);

  const { summary } = await cli.syncFile('roster.csv', [HEADER, 'Priya Nair,9am-5pm,,OFF']);

  expect(summary).toContain('1 cancelled, 1 unchanged');
});

describe('column headers', () => {
  it('asks for the date of bare weekdays', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('roster.csv', ['Name,Monday,Friday', 'Priya Nair,,9am-5pm']);

    await answerQuestion(cli, '15/3/2027');

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-19 09:00 to 2027-03-19 17:00',
    ]);
  });
});

describe('a cell that is not a range of times', () => {
  it('has the remembered meaning in the next file', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('roster.csv', [HEADER, 'Priya Nair,7-3,,']);
    await answerQuestion(cli, '07:00-15:00');

    await cli.syncFile('roster.csv', [HEADER, 'Priya Nair,,7-3,']);

    expect(await listShiftTimes(numberedEmployee)).toEqual([
      '2027-03-16 07:00 to 2027-03-16 15:00',
    ]);
  });

  it('is asked about again after an answer without am or pm', async ({ cli }) => {
    await cli.syncFile('roster.csv', [HEADER, 'Priya Nair,7-3,,']);

    const { exitCode, resultLines } = await answerQuestion(cli, '7:00-3:00');

    expect(exitCode).toBe(1);
    expect(resultLines).toContain(
      'The answer "7:00-3:00" is not a start and an end with am or pm. What times does "7-3" mean?',
    );
  });
});
