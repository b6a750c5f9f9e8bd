import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '../src/shell/use-services';
import { createTestServices, type TestServices } from './render-app';

export function renderHookWithServices<Result>(useHook: () => Result): {
  services: TestServices;
  result: { current: Result };
} {
  const services = createTestServices();
  function Provider({ children }: { children: ReactNode }): ReactNode {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  return { services, result: renderHook(useHook, { wrapper: Provider }).result };
}
