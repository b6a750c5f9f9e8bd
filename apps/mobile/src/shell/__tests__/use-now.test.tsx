import { act } from '@testing-library/react-native';

import { renderHookWithServices } from '../../../test/render-hook';
import { useNow } from '../use-now';

test('when a minute passes, useNow returns the new time', async () => {
  const { services, result } = renderHookWithServices(useNow);

  await act(async () => services.clock.advance(60_000));

  expect(result.current).toEqual(services.clock.now());
});
