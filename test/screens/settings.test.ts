import { screen } from '@testing-library/react-native';

import { NewerSchemaError } from '@/database/migrations';
import * as dates from '@/domain/dates';

import {
  advanceTime,
  chooseOption,
  enterText,
  getButton,
  launchApp,
  openTab,
  pressButton,
} from '../support/appDriver';
import { getDaysAgo, setClock } from '../support/builders';
import { layOutSurface, markErrors } from '../support/sessionDriver';
import { dumpTables, listAllAssessments, openSqliteStorage } from '../support/storage';

describe('preferences', () => {
  it('applies the chosen theme at the next launch', async () => {
    const { services, relaunch } = await launchApp();
    await openTab('Settings');
    await chooseOption('Dark');
    services.applyTheme.mockClear();

    await relaunch();

    expect(services.applyTheme.mock.calls).toEqual([['dark']]);
  });

  it('reverts a setting that cannot be stored', async () => {
    const { repository } = await launchApp();
    await openTab('Settings');
    jest.spyOn(repository, 'updateSettings').mockRejectedValue(new Error('disk I/O error'));

    await chooseOption('WPS');

    expect(screen.getByRole('radio', { name: 'WPM' })).toBeChecked();
  });

  it.each([
    [true, /leave them out of iCloud/],
    [false, /can’t keep them out/],
  ])('describes storage for an exclusion flag of %s', async (isExcluded, expectedText) => {
    await launchApp({
      configureServices: (services) =>
        services.excludeStorageFromBackup.mockResolvedValue(isExcluded),
    });

    await openTab('Settings');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Delete All Data', () => {
  async function enterConfirmation(text: string) {
    const app = await launchApp({ students: [{}], assessments: [{}], settings: { theme: 'dark' } });
    await app.services.files.writeExport('report.csv', new Uint8Array());
    await openTab('Settings');
    await pressButton('Delete All Data');
    await enterText('Type DELETE to confirm', text);
    return app;
  }

  it('stays disabled for other text', async () => {
    await enterConfirmation('delet');

    expect(getButton('Delete Everything')).toBeDisabled();
  });

  it('empties every table', async () => {
    const { storage } = await enterConfirmation('DELETE');

    await pressButton('Delete Everything');

    expect(await dumpTables(storage)).toEqual({ students: [], assessments: [], settings: [] });
  });

  it('resets the visible settings', async () => {
    await enterConfirmation('DELETE');

    await pressButton('Delete Everything');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('removes exported files', async () => {
    const { device } = await enterConfirmation('DELETE');

    await pressButton('Delete Everything');

    expect(device.filesByUri.size).toBe(0);
  });
});

describe('new school year', () => {
  async function launchWithLastYearsClass() {
    setClock(getDaysAgo(300));
    const students = [{}, { id: 'eli', name: 'Eli W', grade: '5' as const }];
    return launchApp({
      storage: await openSqliteStorage({
        students,
        assessments: [{ assessedAt: getDaysAgo(300) }],
      }),
    });
  }

  it('is offered only at the first attempt to assess', async () => {
    const { device, relaunch } = await launchWithLastYearsClass();
    device.confirmAnswer = false;

    await pressButton('Live Assessment');
    await relaunch();
    await pressButton('Live Assessment');

    expect(device.confirmations).toMatchObject([{ title: 'New school year?' }]);
  });

  it('promotes students and archives grade 5', async () => {
    const { repository } = await launchWithLastYearsClass();
    await pressButton('Live Assessment');

    await pressButton('Apply Changes');

    expect(await repository.listStudents()).toMatchObject([
      { id: 'eli', grade: '5', archivedAt: expect.any(String) },
      { id: 'mia', grade: '3', archivedAt: null },
    ]);
  });

  it('keeps the grade of old records', async () => {
    const app = await launchWithLastYearsClass();
    await pressButton('Live Assessment');

    await pressButton('Apply Changes');

    expect(await listAllAssessments(app)).toMatchObject([{ studentGrade: '2' }]);
  });
});

it('stores nothing from the practice pad', async () => {
  const { storage } = await launchApp();
  await pressButton(/^Scoring guide/);
  await pressButton(/^Practice pad/);
  layOutSurface();

  await pressButton('Start');
  await markErrors(2);
  await advanceTime(6000);

  expect(screen.getByText('98.0%')).toBeOnTheScreen();
  expect(await dumpTables(storage)).toEqual({ students: [], assessments: [], settings: [] });
});

describe('startup and rendering failures', () => {
  it('asks for an update when the database is newer', async () => {
    await launchApp({
      configureServices: (services) =>
        services.openStorage.mockRejectedValue(new NewerSchemaError(2)),
    });

    expect(screen.getByText('Update ReadTally')).toBeOnTheScreen();
  });

  it('opens with Retry after the database failed to open', async () => {
    await launchApp({
      configureServices: (services) =>
        services.openStorage.mockRejectedValueOnce(new Error('disk I/O error')),
    });

    await pressButton('Retry');

    expect(getButton('Live Assessment')).toBeOnTheScreen();
  });

  it('reopens the app after a rendering error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const formatShortDate = jest.spyOn(dates, 'formatShortDate').mockImplementation(() => {
      throw new Error('Injected failure');
    });
    await launchApp({ students: [{}], assessments: [{}] });
    formatShortDate.mockRestore();

    await pressButton('Reopen ReadTally');

    expect(getButton('Live Assessment')).toBeOnTheScreen();
  });
});
