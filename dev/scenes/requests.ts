import type { Scene } from '../harness/scenes';
import { defineScene, MANAGER, pressButton } from '../harness/sceneSteps';

const openRequests = pressButton(/^Requests/);

export const scenes: Scene[] = [defineScene('requests', MANAGER, openRequests)];
