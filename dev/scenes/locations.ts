import { requireSuccess } from '../harness/apiClient';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  MANAGER,
  openManagerTool,
  pressButton,
  type Step,
} from '../harness/sceneSteps';
import { LOCATION_MANAGER_EXTERNAL_ID as LOCATION_MANAGER } from '../seed/staff';

const openStaff = openManagerTool('Staff');
const POST_FORM_STEPS = [openManagerTool('Posted shifts'), pressButton('Post a shift')];

const moveEmployeeAway: Step = async ({ connector, phone }) => {
  await phone.getButton(/^Jun Lee/).waitFor();
  const employees = [
    { externalId: '1004', firstName: 'Jun', lastName: 'Lee', locations: ['Harbour St'] },
  ];
  await requireSuccess(connector.put('/connector/employees', { employees }));
};

export const scenes: Scene[] = [
  defineScene('locations-staff', LOCATION_MANAGER, openStaff),
  defineScene('locations-staff-member', MANAGER, openStaff, pressButton(/^Hana Kim/)),
  defineScene(
    'locations-staff-member-moved',
    LOCATION_MANAGER,
    openStaff,
    moveEmployeeAway,
    pressButton(/^Jun Lee/),
  ),
  defineScene('locations-post-form', LOCATION_MANAGER, ...POST_FORM_STEPS),
  defineScene('locations-post-form-other', MANAGER, ...POST_FORM_STEPS, ({ phone }) =>
    phone.page.getByRole('radio', { name: 'Another location' }).click(),
  ),
];
