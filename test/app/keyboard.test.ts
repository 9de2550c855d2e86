import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../../src/components/layout/useScrollToFocusedInput';
import { spacing } from '../../src/themes/metrics';

const VIEWPORT_RECT = { top: 100, bottom: 400 };

/** Returns the mock of the scroll view's `scrollTo`. */
function showKeyboard(
  inputRect: typeof VIEWPORT_RECT,
  { isInputInside = true } = {},
) {
  const input = { getBoundingClientRect: () => inputRect };
  const viewport = {
    contains: () => isInputInside,
    getBoundingClientRect: () => VIEWPORT_RECT,
  };
  const scrollView = {
    getNativeScrollRef: () => viewport,
    scrollTo: jest.fn(),
  };
  const { result } = renderHook(useScrollToFocusedInput);
  Object.assign(result.current.ref, { current: scrollView });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => input });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls a covered input into view', () => {
  expect(showKeyboard({ top: 500, bottom: 600 })).toHaveBeenCalledWith({
    y: 200 + spacing.xxl,
  });
});

test('keeps the top of a tall input in view', () => {
  expect(showKeyboard({ top: 150, bottom: 900 })).toHaveBeenCalledWith({
    y: 50,
  });
});

test('does not scroll for a visible input', () => {
  expect(showKeyboard({ top: 150, bottom: 200 })).not.toHaveBeenCalled();
});

test('does not scroll for the input of another screen', () => {
  expect(
    showKeyboard({ top: 500, bottom: 600 }, { isInputInside: false }),
  ).not.toHaveBeenCalled();
});
