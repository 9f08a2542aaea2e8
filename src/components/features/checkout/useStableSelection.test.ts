import { act, renderHook } from '@testing-library/react-native';

import { useStableSelection } from './useStableSelection';

const initialProps = {
  resetKey: 'monday',
  availableValues: ['snack', 'lunch'],
  defaultValue: 'snack',
};

it('follows the default while nothing has been selected', () => {
  const { result, rerender } = renderHook(useStableSelection, { initialProps });

  rerender({ ...initialProps, defaultValue: 'lunch' });

  expect(result.current[0]).toBe('lunch');
});

it('keeps an explicit selection when the default changes', () => {
  const { result, rerender } = renderHook(useStableSelection, { initialProps });
  act(() => result.current[1]('snack'));

  rerender({ ...initialProps, defaultValue: 'lunch' });

  expect(result.current[0]).toBe('snack');
});

it('keeps a default that becomes unavailable', () => {
  const { result, rerender } = renderHook(useStableSelection, { initialProps });

  rerender({ ...initialProps, availableValues: ['lunch'], defaultValue: 'lunch' });

  expect(result.current[0]).toBe('snack');
});

it('does not keep a default that was never available', () => {
  const { result, rerender } = renderHook(useStableSelection, {
    initialProps: { ...initialProps, defaultValue: 'breakfast' },
  });

  rerender(initialProps);

  expect(result.current[0]).toBe('snack');
});

it('discards the selection when resetKey changes', () => {
  const { result, rerender } = renderHook(useStableSelection, { initialProps });
  act(() => result.current[1]('lunch'));

  rerender({ ...initialProps, resetKey: 'tuesday' });

  expect(result.current[0]).toBe('snack');
});
