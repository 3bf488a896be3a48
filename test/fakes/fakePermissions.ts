import {createStore} from 'zustand/vanilla';
import type {
  PermissionName,
  PermissionPort,
  PermissionStatus,
} from '../../src/ports/PermissionPort';

export class FakePermissions implements PermissionPort {
  readonly statuses = createStore<Record<PermissionName, PermissionStatus>>(
    () => ({
      camera: 'granted',
      microphone: 'granted',
      location: 'granted',
      motion: 'granted',
    }),
  );
  /** The permissions whose system dialogs are waiting for an answer. */
  readonly dialogs = createStore<{names: PermissionName[]}>(() => ({
    names: [],
  }));
  readonly requests: PermissionName[] = [];
  openSettingsCount = 0;

  private readonly resolvers: ((status: PermissionStatus) => void)[] = [];

  async check(name: PermissionName) {
    return this.statuses.getState()[name];
  }

  /** For a `denied` permission, stays pending until `answerDialog` is called. */
  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requests.push(name);
    const status = this.statuses.getState()[name];
    if (status !== 'denied') {
      return status;
    }
    this.dialogs.setState(({names}) => ({names: [...names, name]}));
    return new Promise(resolve => this.resolvers.push(resolve));
  }

  answerDialog(status: PermissionStatus) {
    const [name, ...laterNames] = this.dialogs.getState().names;
    if (name === undefined) {
      throw new Error(`answerDialog(${status}) requires an open dialog`);
    }
    this.statuses.setState({[name]: status});
    this.dialogs.setState({names: laterNames});
    this.resolvers.shift()?.(status);
  }

  openSettings() {
    this.openSettingsCount += 1;
  }
}
