import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import {
  advanceTime,
  chooseOption,
  enterText,
  getButton,
  launchApp,
  openManualEntry,
  openStudent,
  openTab,
  pressButton,
} from '../support/appDriver';
import { getDaysAgo } from '../support/builders';
import { createFakeRepository } from '../support/fakeRepository';
import {
  getMarkCounts,
  LEFT_FINGER,
  markErrors,
  RIGHT_FINGER,
  startSession,
  tapSurface,
} from '../support/sessionDriver';
import { insertData, openSqliteStorage, type StoredData } from '../support/storage';

async function launchOnFakeRepository(data: StoredData = {}) {
  const repository = createFakeRepository();
  await insertData(repository, data);
  return launchApp({ storage: { ...(await openSqliteStorage()), repository } });
}

const TWO_PASSAGES = {
  students: [{}],
  assessments: [
    { passageTitle: 'Pond Life' },
    { passageTitle: 'Big Storm', assessedAt: getDaysAgo(40) },
  ],
};

// Check 12 is in test/browser/offline.spec.ts.
describe('acceptance checks', () => {
  it('1: a fresh install shows the empty Students state with an Add button', async () => {
    await launchOnFakeRepository();

    await openTab('Students');

    expect(screen.getByText('No students yet — add one')).toBeOnTheScreen();
    expect(getButton('Add')).toBeOnTheScreen();
  });

  it('2: an added student appears in the list', async () => {
    await launchOnFakeRepository();
    await openTab('Students');

    await pressButton('Add');
    await enterText('Name', 'Mia T');
    await chooseOption('Grade 2');
    await pressButton('Save student');

    expect(getButton('Mia T, Grade 2, Not assessed yet')).toBeOnTheScreen();
  });

  it('3: 3 errors and 1 self-correction in 100 words and 60 s give 97.0%, 1:4 and 100 WPM', async () => {
    await launchOnFakeRepository({ students: [{}] });
    await startSession('100');

    await markErrors(3);
    await tapSurface(RIGHT_FINGER);
    await advanceTime(60_000);
    await pressButton('Finish');

    expect(screen.getByText('97.0%')).toBeOnTheScreen();
    expect(screen.getByText('Independent')).toBeOnTheScreen();
    expect(screen.getByLabelText('SC rate: 1:4')).toBeOnTheScreen();
    expect(screen.getByLabelText('WPM: 100')).toBeOnTheScreen();
  });

  it('4: a two-finger tap after 3 errors leaves 2 and plays the undo haptic', async () => {
    const { device } = await launchOnFakeRepository({ students: [{}] });
    await startSession();
    await markErrors(3);

    await tapSurface(LEFT_FINGER, RIGHT_FINGER);

    expect(getMarkCounts()).toEqual({ errors: 2, selfCorrections: 0 });
    expect(device.playedHaptics).toEqual(['error', 'error', 'error', 'undo']);
  });

  it('5: 60 errors in 50 words show a message and disable Save', async () => {
    await launchOnFakeRepository({ students: [{}] });
    await openManualEntry('50');

    await enterText('Errors', '60');

    expect(screen.getByText("Errors can't exceed total words.")).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('6: 15 errors in 200 untimed words give 92.5%, Instructional and no speed', async () => {
    await launchOnFakeRepository({ students: [{}] });
    await openManualEntry('200');

    await enterText('Errors', '15');
    await pressButton('Save');

    expect(screen.getByText('92.5%')).toBeOnTheScreen();
    expect(screen.getByText('Instructional')).toBeOnTheScreen();
    expect(screen.getByLabelText('WPM: —')).toBeOnTheScreen();
  });

  it('7: editing errors from 15 to 25 makes the record Frustrational in History', async () => {
    await launchApp({ students: [{}], assessments: [{ totalWords: 200, errors: 15 }] });
    await openTab('History');
    await pressButton(/92\.5%, Instructional/);

    await pressButton('Edit details');
    await enterText('Errors', '25');
    await pressButton('Save Changes');

    expect(getButton(/^Mia T.*87\.5%, Frustrational/)).toBeOnTheScreen();
  });

  it('8: a 40-day-old record is hidden by Last Month and shown by All Time', async () => {
    await launchApp(TWO_PASSAGES);
    await openTab('History');

    await chooseOption('Last Month');
    expect(screen.queryByText(/Big Storm/)).toBeNull();
    await chooseOption('All Time');

    expect(screen.getByText(/Big Storm/)).toBeOnTheScreen();
  });

  it('9: Student Detail with one record asks for more assessments', async () => {
    await launchApp({ students: [{}], assessments: [{}] });

    await openStudent('Mia T');

    expect(screen.getByText('Add more assessments to see trends.')).toBeOnTheScreen();
  });

  it('10: searching History for a passage title leaves only its records', async () => {
    await launchApp(TWO_PASSAGES);
    await openTab('History');

    await enterText('Search history', 'pond');

    expect(screen.getByText(/Pond Life/)).toBeOnTheScreen();
    expect(screen.queryByText(/Big Storm/)).toBeNull();
  });

  it('11: Export CSV shares a header and one row for each filtered record', async () => {
    const { device } = await launchApp(TWO_PASSAGES);
    await openTab('History');
    await chooseOption('Last Month');

    await pressButton('Export CSV');

    const { data } = Papa.parse<string[]>(device.sharedFiles[0]!.text, { skipEmptyLines: true });
    expect(data.map((row) => row[4])).toEqual(['Passage', 'Pond Life']);
  });
});
