import type { Scene } from '../harness/scenes';
import { defineScene, discardDownloads, disconnectPhone, EMPLOYEE } from '../harness/sceneSteps';

export const scenes: Scene[] = [
  defineScene('home-checking', EMPLOYEE, disconnectPhone, discardDownloads),
  defineScene('sign-out-offline', EMPLOYEE, disconnectPhone, ({ phone }) =>
    phone.selectAccountMenuItem('Sign out'),
  ),
];
