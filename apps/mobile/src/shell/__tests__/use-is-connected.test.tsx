import { act } from '@testing-library/react-native';

import { renderHookWithServices } from '../../../test/render-hook';
import { useIsConnected } from '../use-is-connected';

test('when the network is lost, useIsConnected returns false', () => {
  const { services, result } = renderHookWithServices(useIsConnected);

  act(() => services.connectivity.setConnected(false));

  expect(result.current).toBe(false);
});
