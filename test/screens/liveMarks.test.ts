import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fireOnLabel, launchApp, pressButton } from '../support/appDriver';
import {
  getMarkCounts,
  layOutSurface,
  markErrors,
  openSession,
  RIGHT_FINGER,
  startSession,
  tapSurface,
} from '../support/sessionDriver';

const ONE_STUDENT = { students: [{}] };

describe('marks', () => {
  it('shows the live accuracy and level', async () => {
    await launchApp(ONE_STUDENT);
    await startSession('20');

    await markErrors(2);

    expect(screen.getByText('90.0%')).toBeOnTheScreen();
    expect(screen.getByText('Instructional')).toBeOnTheScreen();
  });

  it('refuses an error beyond total words with a warning', async () => {
    const { device } = await launchApp(ONE_STUDENT);
    await startSession('1');

    await markErrors(2);

    expect(screen.getByText("Errors can't exceed total words.")).toBeOnTheScreen();
    expect(device.playedHaptics).toEqual(['error', 'warning']);
  });

  it('says that a tap before Start was not counted', async () => {
    const { device } = await launchApp(ONE_STUDENT);
    await openSession();

    await markErrors(1);

    expect(screen.getByText(/^Not counted/)).toBeOnTheScreen();
    expect(device.playedHaptics).toEqual(['warning']);
  });

  it('undoes a mark with the Undo button while paused', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();
    await markErrors(2);
    await pressButton('Pause');

    await pressButton('Undo');

    expect(getMarkCounts().errors).toBe(1);
  });

  it('splits the surface at its new center after a resize', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();

    layOutSurface(1000);
    await tapSurface(RIGHT_FINGER);

    expect(getMarkCounts()).toEqual({ errors: 1, selfCorrections: 0 });
  });

  it('announces the count of a mark made with VoiceOver', async () => {
    await launchApp(ONE_STUDENT);
    await startSession();

    await fireOnLabel(/^Mark a self-correction/, 'accessibilityTap');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '1 self-correction',
    );
  });

  it('hides the score and the counts when the live score is off', async () => {
    await launchApp({ ...ONE_STUDENT, settings: { isLiveScoreVisible: false } });
    await startSession();

    await markErrors(3);

    expect(screen.queryByText(/^(3|97\.0%|Independent)$/)).toBeNull();
  });
});

describe('flash', () => {
  it('replaces the haptic when haptics are off', async () => {
    const { device } = await launchApp({ ...ONE_STUDENT, settings: { hapticsOn: false } });
    await startSession();

    await markErrors(1);

    expect(screen.getByTestId('strongFlash')).toBeOnTheScreen();
    expect(device.playedHaptics).toEqual([]);
  });

  it('shows on a device without haptics', async () => {
    await launchApp({
      ...ONE_STUDENT,
      configureServices: ({ haptics }) => Object.assign(haptics, { isSupported: false }),
    });
    await startSession();

    await markErrors(1);

    expect(screen.getByTestId('strongFlash')).toBeOnTheScreen();
  });
});
