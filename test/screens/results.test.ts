import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  fireOnLabel,
  flushUpdates,
  getButton,
  launchApp,
  openManualEntry,
  openTab,
  pressButton,
  setSwitch,
  TABLET_WIDTH,
} from '../support/appDriver';
import { getDaysAgo } from '../support/builders';
import { listAllAssessments } from '../support/storage';

type LaunchOptions = Parameters<typeof launchApp>[0];

describe('Manual Entry', () => {
  it('scores a time typed as seconds only', async () => {
    await launchApp({ students: [{}] });
    await openManualEntry('100');

    await chooseOption('Seconds only');
    await enterText('Seconds', '75');
    await pressButton('Save');

    expect(screen.getByLabelText('WPM: 80')).toBeOnTheScreen();
  });

  it('shows the error limit when total words is lowered', async () => {
    await launchApp({ students: [{}] });
    await openManualEntry('100');
    await enterText('Errors', '60');

    await enterText('Total words', '50');

    expect(screen.getByText("Errors can't exceed total words.")).toBeOnTheScreen();
  });

  it('disables Save for a future date', async () => {
    await launchApp({ students: [{}] });
    await openManualEntry('100');

    await fireOnLabel('Date and time', 'change', new Date(getDaysAgo(-1)));

    expect(getButton('Save')).toBeDisabled();
  });

  it('asks before leaving with typed counts', async () => {
    const { device } = await launchApp({ students: [{}] });
    await openManualEntry('100');
    await enterText('Errors', '4');

    await pressButton('Back');

    expect(device.confirmations).toMatchObject([{ title: 'Discard this assessment?' }]);
  });

  it('shows the corrections made in Results after Back', async () => {
    await launchApp({ students: [{}] });
    await openManualEntry('100');
    await pressButton('Save');
    await pressButton('Edit details');
    await enterText('Errors', '7');

    await pressButton('Back');

    expect(screen.getByLabelText('Errors')).toHaveDisplayValue('7');
  });
});

describe('unsaved Results', () => {
  async function openResults(options: LaunchOptions = {}) {
    const app = await launchApp({ students: [{}], ...options });
    await openManualEntry('200');
    await enterText('Errors', '9');
    await enterText('Minutes', '2');
    await pressButton('Save');
    return app;
  }

  it('scores the words read by a child who stopped early', async () => {
    await openResults();

    await pressButton('Stopped early?');
    await enterText('Words read', '60');

    expect(screen.getByText('85.0%')).toBeOnTheScreen();
  });

  it('shows the percentile band of a first reading', async () => {
    await openResults();

    await setSwitch('First reading, grade-level passage', true);

    expect(screen.getByText('50th–75th percentile')).toBeOnTheScreen();
    expect(screen.getByText('Grade 2 winter median is 84 WCPM')).toBeOnTheScreen();
  });

  it('shows the change from the previous record', async () => {
    await openResults({ assessments: [{ errors: 8, textLevel: null }] });

    expect(screen.getByText('Accuracy +3.5 points.')).toBeOnTheScreen();
  });

  it('puts the preferred speed unit first', async () => {
    await openResults({ settings: { primarySpeed: 'wps' } });

    expect(screen.getAllByText(/^WP[MS]$/).map((text) => text.props.children)).toEqual([
      'WPS',
      'WPM',
    ]);
  });

  it('stores one record for a double tap on Save', async () => {
    const app = await openResults();
    const saveButton = getButton('Save Assessment');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listAllAssessments(app)).toHaveLength(1);
  });

  it('keeps the input and shows a message when the write fails', async () => {
    const { repository } = await openResults();
    await enterText('Notes', 'Read with care');
    jest.spyOn(repository, 'saveAssessment').mockRejectedValue(new Error('disk I/O error'));

    await pressButton('Save Assessment');

    expect(
      screen.getByText("The assessment couldn't be saved. Please try again."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Read with care');
  });

  it('saves nothing while a field is invalid', async () => {
    const app = await openResults();
    await pressButton('Stopped early?');

    await pressButton('Save Assessment');

    expect(await listAllAssessments(app)).toEqual([]);
  });

  it('opens Student Detail after Save, with only the tabs behind it', async () => {
    await openResults();

    await pressButton('Save Assessment');
    expect(getButton(/^Untitled passage.*95\.5%/)).toBeOnTheScreen();
    await pressButton('Back');

    expect(getButton('Live Assessment')).toBeOnTheScreen();
  });

  it('selects the student in the Students tab after Save on iPad', async () => {
    await openResults({ windowWidth: TABLET_WIDTH, students: [{ id: 'ava', name: 'Ava' }, {}] });

    await pressButton('Save Assessment');

    expect(getButton(/^Mia T, Grade 2/)).toBeSelected();
  });
});

describe('saved Results', () => {
  async function openRecord() {
    const app = await launchApp({
      students: [{}, { id: 'noah', name: 'Noah B', grade: '3' }],
      assessments: [{ durationMs: 42_730 }],
    });
    await openTab('History');
    await pressButton(/^Mia T/);
    return app;
  }

  it('corrects the student, the passage and the date', async () => {
    const app = await openRecord();
    await pressButton('Edit details');

    await chooseOption('Noah B');
    await enterText('Passage title', 'Pond Life');
    await fireOnLabel('Date and time', 'change', new Date(getDaysAgo(5)));
    await pressButton('Save Changes');

    expect(await listAllAssessments(app)).toMatchObject([
      {
        studentId: 'noah',
        studentGrade: '3',
        passageTitle: 'Pond Life',
        assessedAt: getDaysAgo(5),
        durationMs: 42_730,
      },
    ]);
  });

  it('does not write an unchanged record', async () => {
    const app = await openRecord();
    const expectedRecords = await listAllAssessments(app);

    await pressButton('Save Changes');

    expect(await listAllAssessments(app)).toEqual(expectedRecords);
  });

  it('asks before leaving with changes', async () => {
    const { device } = await openRecord();
    await enterText('Notes', 'New note');

    await pressButton('Back');

    expect(device.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
  });

  it('deletes the record and returns to the list', async () => {
    await openRecord();

    await pressButton('Delete Assessment');

    expect(screen.getByText('No assessments yet.')).toBeOnTheScreen();
  });
});
