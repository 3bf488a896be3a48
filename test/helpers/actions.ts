import {act, fireEvent, screen} from '@testing-library/react-native';

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a device event, and lets the app finish reacting. */
export async function runAction(action: () => void) {
  await act(async () => action());
  await advanceTimers(0);
}

function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, {name});
  return runAction(() => fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);
export const selectOption = (name: string | RegExp) =>
  pressControl('radio', name);
export const toggleSwitch = (name: string | RegExp) =>
  pressControl('switch', name);
export const openTab = (name: string) => pressButton(`${name}, tab`);

export function typeText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

/** Moves a slider as a drag does. */
export function setSlider(name: string, value: number) {
  const [input] = screen
    .getByRole('adjustable', {name})
    .findAll(node => 'onValueChange' in node.props);
  return runAction(() => input.props.onValueChange(value));
}

export function performAccessibilityAction(element, actionName: string) {
  return runAction(() =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}
