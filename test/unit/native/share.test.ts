import {Share} from 'react-native';
import {createShare} from '../../../src/native/share';

const shareSpy = jest.spyOn(Share, 'share');

it('shares the text as a message', async () => {
  shareSpy.mockResolvedValue({action: 'sharedAction'});

  await createShare().shareText('51.4779, -0.0015');

  expect(shareSpy).toHaveBeenLastCalledWith({message: '51.4779, -0.0015'});
});

it('resolves when the user dismisses the sheet', async () => {
  shareSpy.mockResolvedValue({action: 'dismissedAction'});

  await expect(createShare().shareText('text')).resolves.toBeUndefined();
});

it('rejects when the sheet cannot be shown', async () => {
  shareSpy.mockRejectedValue(new Error('Simulated sheet failure'));

  await expect(createShare().shareText('text')).rejects.toThrow(
    'Simulated sheet failure',
  );
});
