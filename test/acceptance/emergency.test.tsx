import {screen} from '@testing-library/react-native';
import {advanceTimers, setSlider, toggleSwitch} from '../helpers/actions';
import {openEmergency, sendMessage} from '../helpers/emergency';

async function sendHiOnceAt12Wpm() {
  const device = await openEmergency();
  await setSlider('Speed', 12);
  await toggleSwitch('Repeat');
  await sendMessage('HI');
  return device;
}

it('Acceptance 5: HI at 12 WPM flashes 4 dots, a 3-dot gap, then 2 dots', async () => {
  const {torch} = await sendHiOnceAt12Wpm();

  await advanceTimers(5000);

  expect(torch.getDurationsMs()).toEqual([
    100, 100, 100, 100, 100, 100, 100, 300, 100, 100, 100,
  ]);
});

it('Acceptance 5: the letter highlight follows the flashes', async () => {
  await sendHiOnceAt12Wpm();

  await advanceTimers(999);
  expect(screen.getByRole('img', {selected: true})).toHaveTextContent('H');
  await advanceTimers(1);
  expect(screen.getByRole('img', {selected: true})).toHaveTextContent('I');
});
