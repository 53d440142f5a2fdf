import { App } from '@shiftlark/frontend/src/App';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { FakeNotificationBanners } from './fakes/FakeNotificationBanners';
import { DevFrame } from './panel/DevFrame';

const environmentModule =
  Platform.OS === 'web' ? import('./browserServices') : import('./phoneServices');

function DevApp(): ReactNode {
  const { environment } = use(environmentModule);
  return (
    <DevFrame environment={environment}>
      <App services={environment.services} />
      {environment.fakeNotificationDisplay && (
        <FakeNotificationBanners display={environment.fakeNotificationDisplay} />
      )}
    </DevFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
