import { requireSuccess } from '../harness/apiClient';
import type { Scene } from '../harness/scenes';
import { defineScene, MANAGER, restartApp, type Step } from '../harness/sceneSteps';

const PROBLEMS = [
  {
    fileName: 'roster-2027-03-15-2027-03-21.csv',
    status: 'failed',
    description: '1 error, in row 14 under "Employee number"',
    occurredAt: '2027-03-09T22:05:00Z',
  },
  {
    fileName: 'payslips.csv',
    status: 'waiting',
    description: '1 question to answer',
    occurredAt: '2027-03-09T05:40:00Z',
  },
];

const reportProblems: Step = ({ connector }) =>
  requireSuccess(connector.put('/connector/file-problems/desktop', { problems: PROBLEMS }));
const advanceOneHour: Step = ({ setTime }) => setTime('2027-03-10T03:10:00Z');
const scrollToBanner: Step = ({ phone }) =>
  phone.getText(/Ask whoever runs payroll/).scrollIntoViewIfNeeded();

export const scenes: Scene[] = [
  defineScene(
    'home-file-problems',
    MANAGER,
    reportProblems,
    advanceOneHour,
    restartApp,
    scrollToBanner,
  ),
];
