import { App } from '@shiftlark/frontend/src/App';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { DevFrame } from './panel/DevFrame';

const environmentModule =
  Platform.OS === 'web' ? import('./browserServices') : import('./phoneServices');

function DevApp(): ReactNode {
  const { environment } = use(environmentModule);
  return (
    <DevFrame environment={environment}>
      <App services={environment.services} />
    </DevFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
