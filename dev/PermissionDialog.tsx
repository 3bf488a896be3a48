import {useStore} from 'zustand';
import type {FakePermissions} from '../test/fakes/fakePermissions';

/** Stands in for the system's permission dialog. */
export function PermissionDialog({
  permissions,
}: {
  permissions: FakePermissions;
}) {
  const [name] = useStore(permissions.dialogs).names;
  if (name === undefined) {
    return null;
  }

  return (
    <div className="system-dialog">
      <div role="alertdialog" aria-label="System permission">
        <p>Allow Candela to use {name}?</p>
        <button onClick={() => permissions.answerDialog('granted')}>
          While using the app
        </button>
        <button onClick={() => permissions.answerDialog('denied')}>
          Don’t allow
        </button>
      </div>
    </div>
  );
}
