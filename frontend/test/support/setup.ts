import { format } from 'node:util';

import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// The preset wraps this in `jest.fn`, which would record each of React's millions of calls.
performance.now = Date.now;

// A console warning or error fails its test. A test that expects one mocks that console method.
const consoleMessages = [];
console.warn = console.error = (...values) => consoleMessages.push(format(...values));
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));

beforeEach(() => {
  // Each test starts on Monday 8 March 2027 at 09:00 in Sydney.
  jest.useFakeTimers({ now: new Date(toTestInstant('09:00')) });
});
