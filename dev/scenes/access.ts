import type { Scene } from '../harness/scenes';
import { defineScene, EMPLOYEE, MANAGER, type Step } from '../harness/sceneSteps';
import { SUSPENDED_EXTERNAL_ID } from '../seed/seedSuspension';
import { DEV_PASSWORD } from '../testLogins';

function openStaffMember(name: string): Step {
  return async ({ phone }) => {
    await phone.openManagerTool('Staff');
    await phone.pressButton(new RegExp(`^${name}`));
  };
}

export const scenes: Scene[] = [
  defineScene('access-staff-member', MANAGER, openStaffMember('Priya Nair'), ({ phone }) =>
    phone.getButton('Suspend access').scrollIntoViewIfNeeded(),
  ),
  defineScene('access-suspend-confirmation', MANAGER, openStaffMember('Priya Nair'), ({ phone }) =>
    phone.pressButton('Suspend access'),
  ),
  defineScene('access-suspended', MANAGER, openStaffMember('Dylan Marsh')),
  defineScene('access-sign-out-everywhere', EMPLOYEE, async ({ phone }) => {
    await phone.selectAccountMenuItem('Settings');
    await phone.pressButton(/^Sign out everywhere/);
  }),
  {
    name: 'access-suspended-sign-in',
    prepare: async ({ phone }) => {
      await phone.fillField('Business code', 'HARBOUR');
      await phone.fillField('E-mail or employee number', SUSPENDED_EXTERNAL_ID);
      await phone.fillField('Password', DEV_PASSWORD);
      await phone.pressButton('Sign in');
      await phone.getText(/has been suspended/).waitFor();
    },
  },
];
