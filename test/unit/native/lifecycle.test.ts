import {AppState} from 'react-native';
import {createLifecycle} from '../../../src/native/lifecycle';
import {createNativeEvent} from '../../helpers/nativeModules';

describe('on Android', () => {
  function setUpLifecycle(initialState: string) {
    const onStateChange = createNativeEvent<string>();
    const lifecycle = createLifecycle({
      startObserving: () => initialState,
      onStateChange,
    });
    return {lifecycle, emitState: onStateChange.emit};
  }

  it('starts in the native state', () => {
    expect(setUpLifecycle('background').lifecycle.getState()).toBe(
      'background',
    );
  });

  it('reports each change once', () => {
    const {lifecycle, emitState} = setUpLifecycle('active');
    const states: string[] = [];
    lifecycle.subscribe(state => states.push(state));

    ['active', 'inactive', 'inactive', 'background'].forEach(emitState);

    expect(states).toEqual(['inactive', 'background']);
  });
});

describe('on iOS', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'inactive'],
  ] as const)('maps the initial AppState %s to %s', (appState, expected) => {
    AppState.currentState = appState;

    expect(createLifecycle(null).getState()).toBe(expected);
  });

  it('follows AppState changes', () => {
    const onChange = createNativeEvent<string>();
    jest
      .mocked(AppState.addEventListener)
      .mockImplementationOnce((_, listener) => onChange(listener));
    const lifecycle = createLifecycle(null);

    onChange.emit('background');

    expect(lifecycle.getState()).toBe('background');
  });
});
