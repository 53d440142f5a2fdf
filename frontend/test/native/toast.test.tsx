import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Toast } from '../../src/components/modals/Toast';
import { lightTheme } from '../../src/constants/theme';
import { flushPendingWork } from '../support/actions';

it('announces a toast only on iOS, which has no live regions', async () => {
  render(
    <PaperProvider theme={lightTheme} settings={{ icon: () => null }}>
      <Toast tone="success" message="Saved." onDismiss={jest.fn()} onHeightChange={jest.fn()} />
    </PaperProvider>,
  );
  await flushPendingWork();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Saved.']], android: [] }),
  );
});
