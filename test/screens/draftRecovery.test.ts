import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getButton,
  launchApp,
  openManualEntry,
  openStudent,
  pressButton,
} from '../support/appDriver';
import { getMarkCounts, markErrors, startSession } from '../support/sessionDriver';
import { listAllAssessments } from '../support/storage';

const CONTINUE_LABEL = 'Continue the unfinished assessment';

async function interruptSession() {
  const app = await launchApp({ students: [{}] });
  await startSession();
  await markErrors(2);
  await advanceTime(12_000);
  await app.relaunch();
  return app;
}

it('continues a session paused, with its marks and the time of the last 5-second write', async () => {
  await interruptSession();

  await pressButton(CONTINUE_LABEL);

  expect(getMarkCounts().errors).toBe(2);
  expect(screen.getByLabelText('Timer at 10 seconds')).toBeOnTheScreen();
});

it('continues an unsaved result with its notes', async () => {
  const app = await launchApp({ students: [{}] });
  await openManualEntry('100');
  await pressButton('Save');
  await enterText('Notes', 'Read with care');
  await app.relaunch();

  await pressButton(CONTINUE_LABEL);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Read with care');
});

it('continues a one-minute check at the words-read question', async () => {
  const app = await launchApp({ students: [{}] });
  await startSession('200', 'One minute');
  await advanceTime(60_000);
  await advanceTime(1200);
  await advanceTime(10);
  await app.relaunch();

  await pressButton(CONTINUE_LABEL);

  expect(screen.getByText('How many words were read?')).toBeOnTheScreen();
});

it('does not offer a draft again after it is saved', async () => {
  const app = await interruptSession();
  await pressButton(CONTINUE_LABEL);
  await pressButton('Finish');
  await pressButton('Save Assessment');

  await app.relaunch();

  expect(screen.queryByLabelText(CONTINUE_LABEL)).toBeNull();
  expect(await listAllAssessments(app)).toHaveLength(1);
});

it('deletes a discarded draft', async () => {
  const { repository } = await interruptSession();

  await pressButton('Discard the unfinished assessment');

  expect(await repository.getDraft()).toBeNull();
});

it('keeps the draft when its replacement is declined', async () => {
  const { device } = await interruptSession();
  device.confirmAnswer = false;

  await pressButton('Live Assessment');

  expect(device.confirmations).toMatchObject([{ title: 'Replace the unfinished assessment?' }]);
  expect(getButton(CONTINUE_LABEL)).toBeOnTheScreen();
});

it('deletes the draft with its student', async () => {
  const { repository } = await interruptSession();
  await openStudent('Mia T');
  await pressButton('Edit student');

  await pressButton('Delete student');

  expect(await repository.getDraft()).toBeNull();
});
