import { listPageViolations } from '../dev/harness/screenChecks';
import { runOfficeScene } from '../dev/office/runScene';
import { OFFICE_SCENES } from '../dev/office/scenes';
import { expect, test } from './support/fixtures';

/** The fullest state of each page. `npm run screenshots` checks every scene. */
const SCENE_NAMES = [
  'office-setup-wrong-key',
  'office-today-failed-files',
  'office-files',
  'office-file-columns',
  'office-file-question',
  'office-requests',
  'office-pay-day',
  'office-export',
  'office-staff',
  'office-settings-invalid',
  'office-settings-payroll',
  'office-pay-rules',
];

for (const sceneName of SCENE_NAMES) {
  test(`${sceneName} has no accessibility violations`, ({ browser }) =>
    runOfficeScene(
      { browser, seededDatabase: { url: process.env.E2E_SEEDED_DATABASE_URL } },
      OFFICE_SCENES.find(({ name }) => name === sceneName),
      async (page) => expect(await listPageViolations(page)).toEqual([]),
    ));
}
