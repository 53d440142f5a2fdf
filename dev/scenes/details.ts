import type { Scene, SceneContext } from '../harness/scenes';
import { advanceOneHour } from '../harness/sceneSteps';

function openMyDetails({ phone }: SceneContext): Promise<void> {
  return phone.selectAccountMenuItem('My details');
}

async function openEditForm(context: SceneContext): Promise<void> {
  await openMyDetails(context);
  await context.phone.pressButton('Edit details');
}

export const scenes: Scene[] = [
  { name: 'details', username: '1001', prepare: openMyDetails },
  { name: 'details-rejected', username: '1002', prepare: openMyDetails },
  { name: 'details-pending', username: '1004', prepare: openMyDetails },
  {
    name: 'details-withdrawal',
    username: '1004',
    prepare: async (context) => {
      await openMyDetails(context);
      await context.phone.pressButton('Withdraw change');
    },
  },
  { name: 'details-accepted', username: '1005', prepare: openMyDetails },
  {
    name: 'details-offline',
    username: '1011',
    prepare: async (context) => {
      await context.phone.setOnline(false);
      await advanceOneHour(context);
      await openMyDetails(context);
    },
  },
  { name: 'details-edit', username: '1001', prepare: openEditForm },
  {
    name: 'details-edit-invalid',
    username: '1001',
    prepare: async (context) => {
      await openEditForm(context);
      await context.phone.fillField('Phone', '0491');
      await context.phone.fillField('E-mail', 'priya@');
      await context.phone.pressButton('Save');
    },
  },
];
