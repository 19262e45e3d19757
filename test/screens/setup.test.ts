import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseOption,
  continueSetup,
  enterText,
  getButton,
  launchApp,
  openManualEntry,
  pressButton,
  setSwitch,
} from '../support/appDriver';
import { getDaysAgo } from '../support/builders';
import type { StoredData } from '../support/storage';

const NORM_SWITCH_LABEL = 'First reading, grade-level passage';
const TWO_STUDENTS = [{}, { id: 'noah', name: 'Noah B' }];

it('adds a student inline', async () => {
  const { repository } = await launchApp();
  await pressButton('Live Assessment');

  await enterText('Name', ' Zoe  K ');
  await chooseOption('Grade 3');
  await enterText('Total words', '80');
  await continueSetup();

  expect(await repository.listStudents()).toMatchObject([{ name: 'Zoe K', grade: '3' }]);
});

it('starts the grade of an inline student at the grade last used', async () => {
  await launchApp({ settings: { lastUsedGrade: '4' } });

  await pressButton('Live Assessment');

  expect(screen.getByRole('radio', { name: 'Grade 4' })).toBeChecked();
});

it('says what is missing when Continue is pressed too early', async () => {
  await launchApp({ students: [{}] });
  await pressButton('Live Assessment');

  await pressButton('Continue');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Choose a student.',
    'Enter a whole number from 1 to 5,000.',
  ]);
});

it('finds one of 300 students by search', async () => {
  await launchApp({
    students: Array.from({ length: 300 }, (_, index) => ({
      id: `s${index}`,
      name: index === 299 ? 'Zoë K' : `Student ${index}`,
    })),
  });
  await pressButton('Live Assessment');

  await enterText('Search students', 'zoe');

  expect(screen.getByRole('radio', { name: 'Zoë K' })).toBeOnTheScreen();
});

it('tells namesakes apart by grade and group', async () => {
  await launchApp({ students: [{ groupName: 'Owls' }, { id: 'other', grade: '3' }] });

  await pressButton('Live Assessment');

  expect(screen.getByRole('radio', { name: 'Mia T, Grade 2 · Owls' })).toBeOnTheScreen();
});

it('leaves archived students out of the picker', async () => {
  await launchApp({ students: [{}, { id: 'noah', name: 'Noah B', archivedAt: getDaysAgo(1) }] });

  await pressButton('Live Assessment');

  expect(screen.queryByRole('radio', { name: 'Noah B' })).toBeNull();
});

it('asks before closing with typed text', async () => {
  const { device } = await launchApp({ students: [{}] });
  await pressButton('Live Assessment');
  await enterText('Passage title (optional)', 'Pond');

  await pressButton('Close');

  expect(device.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
});

describe('tap counts', () => {
  async function startKnownPassage() {
    await launchApp({ students: TWO_STUDENTS, assessments: [{}] });
    await pressButton('Live Assessment');
    await chooseOption('Mia T');
    await chooseOption(/^The Lost Kite/);
    await continueSetup();
    await pressButton('Start');
  }

  it('runs the timer 5 taps after launch', async () => {
    await startKnownPassage();

    expect(screen.getByLabelText('Timer running')).toBeOnTheScreen();
  });

  it('runs the timer for the next student 4 taps after Save', async () => {
    await startKnownPassage();
    await advanceTime(2000);
    await pressButton('Finish');
    await pressButton('Save Assessment');

    await pressButton('Next student');
    await chooseOption('Noah B');
    await continueSetup();
    await pressButton('Start');

    expect(screen.getByText('The Lost Kite · 100 words')).toBeOnTheScreen();
    expect(getButton('Pause')).toBeOnTheScreen();
  });
});

describe('Next student', () => {
  async function saveEligibleRecord(data: StoredData = {}) {
    await launchApp({ students: TWO_STUDENTS, ...data });
    await openManualEntry('100', 'The Lost Kite');
    await pressButton('Save');
    await setSwitch(NORM_SWITCH_LABEL, true);
    await pressButton('Save Assessment');
    await pressButton('Next student');
  }

  it('shows who has read the passage today', async () => {
    await saveEligibleRecord();

    expect(screen.getByText('1 of 2 read it today · Mia T')).toBeOnTheScreen();
  });

  it.each<[string, StoredData, boolean]>([
    ['a first reading', {}, true],
    [
      'a child who has read the title',
      { assessments: [{ studentId: 'noah', passageTitle: 'the lost kite' }] },
      false,
    ],
    [
      'a child in another grade',
      { students: [{}, { id: 'noah', name: 'Noah B', grade: '3' }] },
      false,
    ],
  ])('carries over the norm switch: %s', async (_description, data, expectedValue) => {
    await saveEligibleRecord(data);

    await chooseOption('Noah B');
    await continueSetup();
    await pressButton('Save');

    expect(screen.getByLabelText(NORM_SWITCH_LABEL).props.value).toBe(expectedValue);
  });
});
