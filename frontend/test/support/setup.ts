import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  // Each test starts on Monday 8 March 2027 at 09:00 in Sydney.
  jest.useFakeTimers({ now: new Date(toTestInstant('09:00')) });
});
