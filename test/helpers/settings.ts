import {openTab, pressButton} from './actions';

export async function deleteAllData() {
  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}
