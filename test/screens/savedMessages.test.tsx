import {screen} from '@testing-library/react-native';
import {advanceTimers, openTab, pressButton} from '../helpers/actions';
import {openEmergency, typeMessage} from '../helpers/emergency';
import {restartApp} from '../helpers/renderApp';

const createMessage = text => ({
  id: text,
  text,
  createdAt: '2027-01-01T00:00:00.000Z',
});
const queryChip = text =>
  screen.queryByRole('button', {name: `Send “${text}”`});

async function saveMessage(text) {
  await typeMessage(text);
  await pressButton('Save message');
}

async function deleteStoredMessage() {
  await openEmergency({customMessages: [createMessage('AT HUT')]});
  await pressButton('Edit saved messages');
  await pressButton('Delete “AT HUT”');
  await pressButton('Done');
}

it('sends a saved message in one tap', async () => {
  const {torch} = await openEmergency({customMessages: [createMessage('a')]});

  await pressButton('Send “A”');
  await advanceTimers(1000);

  expect(torch.getDurationsMs()).toEqual([200, 200, 600]);
});

it('keeps the typed text when a built-in message is sent', async () => {
  await openEmergency();
  await typeMessage('north ridge');

  await pressButton('Send “HELP”');

  expect(screen.getByLabelText('Morse message')).toHaveDisplayValue(
    'north ridge',
  );
});

it('keeps a saved message after a restart', async () => {
  const device = await openEmergency();
  await saveMessage('at hut');

  await restartApp(device);
  await openTab('Emergency');

  expect(queryChip('AT HUT')).toBeOnTheScreen();
});

it('does not save a message twice', async () => {
  await openEmergency({customMessages: [createMessage('AT HUT')]});

  await saveMessage(' at  hut');

  expect(screen.getByText('That message is already saved.')).toBeOnTheScreen();
});

it('refuses a 51st message with the reason', async () => {
  await openEmergency({
    customMessages: Array.from({length: 50}, (_, index) =>
      createMessage(`M${index}`),
    ),
  });

  await saveMessage('AT HUT');

  expect(screen.getByText(/You have 50 messages/)).toBeOnTheScreen();
  expect(queryChip('AT HUT')).toBeNull();
});

it('deletes a message', async () => {
  await deleteStoredMessage();

  expect(queryChip('AT HUT')).toBeNull();
});

it('restores a deleted message on Undo', async () => {
  await deleteStoredMessage();

  await pressButton('Undo');

  expect(queryChip('AT HUT')).toBeOnTheScreen();
});
