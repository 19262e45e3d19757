import { screen } from '@testing-library/react-native';

import { advanceTime, chooseOption, enterText, launchApp, pressButton } from '../support/appDriver';
import {
  getMarkCounts,
  LEFT_FINGER,
  markErrors,
  sendTouch,
  startSession,
} from '../support/sessionDriver';

async function startCheck(errorCount: number) {
  const app = await launchApp({ students: [{}] });
  await startSession('200', 'One minute');
  await markErrors(errorCount);
  return app;
}

async function completeCheck(errorCount: number, wordsRead: string) {
  await startCheck(errorCount);
  await advanceTime(60_000);
  await advanceTime(1200);
  await enterText('Words read', wordsRead);
  await pressButton('See Results');
}

it('shows no live accuracy', async () => {
  await startCheck(1);

  expect(screen.queryByText(/%/)).toBeNull();
});

it('plays its own haptic at exactly 60 seconds', async () => {
  const { device } = await startCheck(0);

  await advanceTime(59_999);
  expect(device.playedHaptics).toEqual([]);
  await advanceTime(1);

  expect(device.playedHaptics).toEqual(['timeLimit']);
});

it('counts a touch that began before the limit and lifted after it', async () => {
  await startCheck(0);
  await advanceTime(59_950);

  await sendTouch('down', LEFT_FINGER);
  await advanceTime(100);
  await sendTouch('up', LEFT_FINGER);

  expect(getMarkCounts().errors).toBe(1);
});

it('does not open the next screen while late taps continue', async () => {
  await startCheck(0);
  await advanceTime(60_000);

  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    await advanceTime(1000);
    await markErrors(1);
  }

  expect(screen.queryByLabelText('Words read')).toBeNull();
});

it('scores 60 words read of 200 with 9 errors as 85.0%, Frustrational and 51 WCPM', async () => {
  await completeCheck(9, '60');

  expect(screen.getByText('85.0%')).toBeOnTheScreen();
  expect(screen.getByText('Frustrational')).toBeOnTheScreen();
  expect(screen.getByLabelText('WCPM: 51')).toBeOnTheScreen();
});

it('offers the passage again with its full length and the one-minute choice', async () => {
  await completeCheck(9, '60');
  await pressButton('Save Assessment');
  await pressButton('Back');

  await pressButton('Live Assessment');
  await chooseOption('Pond Life · 200 words');

  expect(screen.getByLabelText('Total words')).toHaveDisplayValue('200');
  expect(screen.getByRole('radio', { name: 'One minute' })).toBeChecked();
});

it.each(['2', '201'])(
  'rejects %s words read with 3 errors in a 200-word passage',
  async (wordsRead) => {
    await completeCheck(3, wordsRead);

    expect(screen.getByText('Enter a whole number from 3 to 200.')).toBeOnTheScreen();
  },
);

it('scores a child who finishes early on the real time', async () => {
  await startCheck(0);
  await advanceTime(50_000);

  await pressButton('Finish');
  await pressButton('See Results');

  expect(screen.getByLabelText('WPM: 240')).toBeOnTheScreen();
});
