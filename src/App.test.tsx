import { render, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../dev/fakes/fakePlatform';
import { advanceTime, launchApp, pressButton } from '../dev/fakes/launchApp';
import { App } from './App';

test('onReady waits for the first screen', async () => {
  const onReady = jest.fn();
  render(<App platform={await createFakePlatform()} onReady={onReady} />);
  expect(onReady).not.toHaveBeenCalled();

  await advanceTime();

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('a failed start can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const platform = await createFakePlatform();
  jest
    .spyOn(platform, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk full'));
  await launchApp(platform);

  await pressButton('Try again');

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});
