import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  getButton,
  launchApp,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../support/appDriver';
import { createBackupFile } from '../support/backups';
import { getDaysAgo, NOW } from '../support/builders';
import { createPickedFile } from '../support/fakeServices';
import { listAllAssessments, openSqliteStorage, type StoredData } from '../support/storage';

describe('backup', () => {
  it.each([
    ["Yes, It's Saved", NOW.toISOString()],
    ['No', null],
  ])('the answer "%s" sets lastBackupAt to %j', async (answer, lastBackupAt) => {
    const { repository } = await launchApp({ students: [{}] });
    await openTab('Settings');
    await pressButton(/^Save a backup/);

    await pressButton('Make Backup File');
    await pressButton(answer);

    expect(await repository.getSettings()).toMatchObject({ lastBackupAt });
  });

  it('explains storage once after the first record', async () => {
    const { relaunch } = await launchApp({ students: [{}], assessments: [{}] });

    await pressButton('Got it');
    await relaunch();

    expect(screen.queryByText('Your records stay with you')).toBeNull();
  });

  it('shows a dismissible reminder for an old record that is in no backup', async () => {
    await launchApp({ students: [{}], assessments: [{ assessedAt: getDaysAgo(31) }] });
    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();

    await pressButton('Not now');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('restore', () => {
  async function pickFile(file: ReturnType<typeof createPickedFile>, data: StoredData = {}) {
    const app = await launchApp(data);
    app.device.pickedFile = file;
    await openTab('Settings');
    await pressButton('Restore from a backup');
    await pressButton('Choose Backup File');
    return app;
  }

  async function pickBackup(data?: StoredData) {
    const source = await openSqliteStorage({
      students: [{}, { id: 'noah', name: 'Noah B' }],
      assessments: [{}, {}],
    });
    return pickFile(createPickedFile(await createBackupFile(source)), data);
  }

  it('previews the changes for each student', async () => {
    await pickBackup();

    expect(screen.getByText('Grade 2 · new student · 2 records to add')).toBeOnTheScreen();
  });

  it('skips a deselected student', async () => {
    const { repository } = await pickBackup();

    await toggleCheckbox('Restore Noah B');
    await pressButton('Restore 1 Student');

    expect(await repository.listStudents()).toMatchObject([{ id: 'mia' }]);
  });

  it('waits for the same-child answer, then joins the records', async () => {
    const app = await pickBackup({ students: [{ id: 'local-mia' }] });
    expect(getButton('Restore 2 Students')).toBeDisabled();

    await chooseOption(/^Same child as Mia T/);
    await pressButton('Restore 2 Students');

    expect(await listAllAssessments(app)).toMatchObject([
      { studentId: 'local-mia' },
      { studentId: 'local-mia' },
    ]);
  });

  it('refuses a file over 64 MB without reading it', async () => {
    const file = createPickedFile('{}', 64 * 1024 * 1024 + 1);

    await pickFile(file);

    expect(screen.getByText(/larger than 64 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('deletes the temporary copy of a picked file', async () => {
    const file = createPickedFile('not a backup');

    await pickFile(file);

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

describe('class list import', () => {
  async function pasteList(text: string, data: StoredData = {}) {
    const app = await launchApp(data);
    await openTab('Students');
    await pressButton('Import a class list');
    await enterText('Paste your list', text);
    await pressButton('Preview List');
    return app;
  }

  it('waits until every selected student has a grade', async () => {
    await pasteList('Rosa Vega\t2\nBen Adler');

    expect(getButton('Import 2 Students')).toBeDisabled();
  });

  it('stores the names, grade and group as edited in the preview', async () => {
    const { repository } = await pasteList('Vega Rosa\nAdler Ben\nFinch Cora');

    await pressButton('Swap first and last names');
    await enterText('Name of student 2', 'Benny Adler');
    await toggleCheckbox('Import Cora Finch');
    await chooseOption('Grade 3');
    await enterText('Group for all (optional)', 'Owls');
    await pressButton('Import 2 Students');

    expect(await repository.listStudents()).toMatchObject([
      { name: 'Benny Adler', grade: '3', groupName: 'Owls' },
      { name: 'Rosa Vega', grade: '3', groupName: 'Owls' },
    ]);
  });

  it('starts with an existing student deselected', async () => {
    await pasteList('mia t\t2', { students: [{}] });

    expect(screen.getByRole('checkbox', { name: 'Import mia t' })).not.toBeChecked();
  });

  it('unarchives a selected archived match instead of adding a student', async () => {
    const { repository } = await pasteList('Mia T\t3', {
      students: [{ archivedAt: getDaysAgo(90) }],
    });

    await toggleCheckbox('Import Mia T');
    await pressButton('Import 1 Student');

    expect(await repository.listStudents()).toMatchObject([
      { id: 'mia', grade: '3', archivedAt: null },
    ]);
  });

  it('says why a row was left out', async () => {
    await pasteList('Name,Role\nLee Lowe,Teacher\nRosa Vega,Student');

    expect(screen.getByText('Not a student (Teacher)')).toBeOnTheScreen();
  });

  it('reads a picked file', async () => {
    const { device } = await launchApp();
    device.pickedFile = createPickedFile('\uFEFFName;Grade\r\nJosé Vega;K');
    await pressButton(/^Import a class list/);

    await pressButton(/^Choose a file/);

    expect(screen.getByLabelText('Name of student 1')).toHaveDisplayValue('José Vega');
  });
});
