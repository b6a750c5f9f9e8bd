import '../global.css';

import { createApp } from '@gaugewalk/mobile/src/app';
import { ScreenReaderContext, UiProvider } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { createPreviewServices } from './create-preview-services';
import { DesktopFrame } from './desktop-frame';
import { fakeScreenReader } from './fakes/fake-screen-reader';

const MAX_PHONE_WIDTH_PIXELS = 600;

const isPhoneSized = window.innerWidth <= MAX_PHONE_WIDTH_PIXELS;
const App = createApp(createPreviewServices());

export function Preview(): ReactNode {
  if (isPhoneSized) {
    return (
      <ScreenReaderContext value={fakeScreenReader}>
        <App />
      </ScreenReaderContext>
    );
  }
  return (
    <UiProvider>
      <DesktopFrame />
    </UiProvider>
  );
}
