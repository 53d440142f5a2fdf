import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';

import { writeJsonFile } from '../../connector/src/directory/stateFile';
import { SEED_TIMEZONE } from './staff';

/** Writes the sample business's connector settings, unless `directory` has some. */
export async function seedOfficeDirectory(directory: string, now: Date): Promise<void> {
  const configurationPath = join(directory, 'connector.json');
  if (existsSync(configurationPath)) return;

  await writeJsonFile(join(directory, 'pay-rules.json'), {
    holidays: [`${now.getFullYear()}-01-26`, `${now.getFullYear()}-12-25`],
    groups: {
      default: {
        weeklyOvertimeHours: 38,
        categories: [
          { name: 'Public holiday', days: ['holiday'] },
          { name: 'Overtime', isOvertime: true },
          { name: 'Weekend', days: ['sat', 'sun'] },
          { name: 'Evening', from: '19:00', to: '24:00' },
          { name: 'Ordinary' },
        ],
      },
    },
  });
  const { from: startDate } = getWeekRange(toBusinessDate(now, SEED_TIMEZONE), 1);
  await writeJsonFile(configurationPath, {
    payPeriod: { frequency: 'weekly', startDate },
    payroll: { layout: 'myob' },
  });
}
