import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '@/ui/form-scroll-view';

const VIEWPORT_HEIGHT = 300;

function renderForm(focusedInput: { top: number; height: number }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) =>
      onSuccess(0, focusedInput.top, 350, focusedInput.height),
  });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The preset's ScrollView does not assign this ref.
  scrollView.props.innerViewRef.current = {};

  return {
    scrollTo: scrollView.instance.scrollTo,
    showKeyboard: () => DeviceEventEmitter.emit('keyboardDidShow', {}),
    shrinkViewport: () =>
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } }),
  };
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.clearAllMocks();
});

test.each([
  ['shrinkViewport', 'showKeyboard'],
  ['showKeyboard', 'shrinkViewport'],
])('a covered input is scrolled into view after %s and %s', (firstStep, secondStep) => {
  const form = renderForm({ top: 500, height: 50 });

  form[firstStep]();
  form[secondStep]();

  const [{ y }] = form.scrollTo.mock.lastCall;
  expect(y).toBeGreaterThan(550 - VIEWPORT_HEIGHT);
  expect(y).toBeLessThan(500);
});

test('an input taller than the viewport keeps its first line in view', () => {
  const form = renderForm({ top: 500, height: 900 });

  form.shrinkViewport();
  form.showKeyboard();

  expect(form.scrollTo).toHaveBeenLastCalledWith({ y: 500 });
});

test('a visible input is not scrolled', () => {
  const form = renderForm({ top: 20, height: 50 });

  form.shrinkViewport();
  form.showKeyboard();

  expect(form.scrollTo).not.toHaveBeenCalled();
});
