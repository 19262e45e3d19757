import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getButton,
  launchApp,
  pressButton,
  setAppState,
} from '../support/appDriver';
import { NOW } from '../support/builders';
import {
  getMarkCounts,
  LEFT_FINGER,
  markErrors,
  openSession,
  sendTouch,
  startSession,
} from '../support/sessionDriver';
import { listAllAssessments } from '../support/storage';

const ONE_STUDENT = { students: [{}] };

describe('timer', () => {
  it('enables Finish at 1 second', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();

    await advanceTime(999);
    expect(getButton('Finish')).toBeDisabled();
    await advanceTime(1);

    expect(getButton('Finish')).toBeEnabled();
  });

  it('pauses on a long press, before the finger lifts', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();

    await sendTouch('down', LEFT_FINGER);
    await advanceTime(720);

    expect(getButton('Resume')).toBeOnTheScreen();
  });

  it('pauses in the background, at the time that the app became inactive', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();
    await advanceTime(5000);

    await setAppState('inactive');
    await advanceTime(3000);
    await setAppState('background');
    await setAppState('active');

    expect(screen.getByLabelText('Timer at 5 seconds')).toBeOnTheScreen();
  });

  it('keeps running when the app is only inactive', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();

    await setAppState('inactive');
    await setAppState('active');

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  it('keeps the screen awake only until Results opens', async () => {
    const { device } = await launchApp(ONE_STUDENT);
    await startSession();
    await advanceTime(2000);
    expect(device.keepAwakeCount).toBe(1);

    await pressButton('Finish');

    expect(device.keepAwakeCount).toBe(0);
  });

  it('dates the record from the first Start', async () => {
    const app = await launchApp(ONE_STUDENT);
    await openSession();
    await advanceTime(10_000);
    await pressButton('Start');
    await advanceTime(2000);

    await pressButton('Finish');
    await pressButton('Save Assessment');

    expect(await listAllAssessments(app)).toMatchObject([
      {
        mode: 'live',
        durationMs: 2000,
        assessedAt: new Date(NOW.getTime() + 10_000).toISOString(),
      },
    ]);
  });
});

describe('leaving', () => {
  it('discards the session and its draft when Cancel is confirmed', async () => {
    const { repository } = await launchApp(ONE_STUDENT);
    await startSession();

    await pressButton('Cancel');

    expect(getButton('Live Assessment')).toBeOnTheScreen();
    expect(await repository.getDraft()).toBeNull();
  });

  it('leaves the session paused when Cancel is declined', async () => {
    const { device } = await launchApp(ONE_STUDENT);
    await startSession();
    device.confirmAnswer = false;

    await pressButton('Cancel');

    expect(getButton('Resume')).toBeOnTheScreen();
  });

  describe('Results by Back', () => {
    async function finishWithTwoErrors() {
      const app = await launchApp(ONE_STUDENT);
      await startSession();
      await markErrors(2);
      await advanceTime(2000);
      await pressButton('Finish');
      return app;
    }

    it('returns to the paused session with its marks', async () => {
      await finishWithTwoErrors();

      await pressButton('Back');

      expect(getButton('Resume')).toBeOnTheScreen();
      expect(getMarkCounts().errors).toBe(2);
    });

    it('keeps the notes', async () => {
      await finishWithTwoErrors();
      await enterText('Notes', 'Read with care');

      await pressButton('Back');
      await pressButton('Finish');

      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Read with care');
    });

    it('asks first if counts were corrected', async () => {
      const { device } = await finishWithTwoErrors();
      await pressButton('Edit details');
      await enterText('Errors', '5');
      device.confirmAnswer = false;

      await pressButton('Back');

      expect(screen.getByLabelText('Errors')).toHaveDisplayValue('5');
    });
  });
});
