import '../global.css';

import { createApp } from '@gaugewalk/mobile/src/app';
import { UiProvider } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { createPreviewServices } from './create-preview-services';
import { DesktopFrame } from './desktop-frame';

const MAX_PHONE_WIDTH_PIXELS = 600;

const isPhoneSized = window.innerWidth <= MAX_PHONE_WIDTH_PIXELS;
const App = createApp(createPreviewServices());

export function Preview(): ReactNode {
  if (isPhoneSized) return <App />;
  return (
    <UiProvider>
      <DesktopFrame />
    </UiProvider>
  );
}
