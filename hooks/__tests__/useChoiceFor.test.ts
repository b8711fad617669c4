import { act, renderHook } from '@testing-library/react-native';

import { useChoiceFor } from '../useChoiceFor';

test('a row that the user closed opens when a link names it again', () => {
  const { result, rerender } = renderHook((focused) => useChoiceFor(focused, focused), {
    initialProps: true,
  });
  act(() => result.current[1](false));
  rerender(true);
  expect(result.current[0]).toBe(false);

  rerender(false);
  rerender(true);
  expect(result.current[0]).toBe(true);
});
