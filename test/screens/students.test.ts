import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  fireOnLabel,
  getButton,
  launchApp,
  layOutCharts,
  openStudent,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../support/appDriver';
import { getDaysAgo } from '../support/builders';
import { listAllAssessments } from '../support/storage';

const CLASS = {
  students: [
    { groupName: 'Owls' },
    { id: 'jose', name: 'José Ames' },
    { id: 'zoe', name: 'Zoe K', groupName: 'Owls' },
  ],
  assessments: [{}, { studentId: 'jose', errors: 20, assessedAt: getDaysAgo(20) }],
};

function listVisibleNames() {
  return screen
    .queryAllByRole('button', { name: /, Grade \d/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('list', () => {
  beforeEach(async () => {
    await launchApp(CLASS);
    await openTab('Students');
  });

  it('shows the grade, the last accuracy and the last level', () => {
    expect(getButton('Mia T, Grade 2 · Level J, 97.0%, Independent')).toBeOnTheScreen();
  });

  it('searches without regard to accents', async () => {
    await enterText('Search students', 'jose');

    expect(listVisibleNames()).toEqual(['José Ames']);
  });

  it('filters by level', async () => {
    await toggleCheckbox('Frustrational, 1 student');

    expect(listVisibleNames()).toEqual(['José Ames']);
  });

  it('filters by group', async () => {
    await chooseOption('Owls');

    expect(listVisibleNames()).toEqual(['Mia T', 'Zoe K']);
  });

  it('sorts by last name', async () => {
    await pressButton(/^Change sort/);
    await chooseOption('Sort by last name');

    expect(listVisibleNames()).toEqual(['José Ames', 'Zoe K', 'Mia T']);
  });

  it('shows the overdue students after See all on Assess', async () => {
    await openTab('Assess');

    await pressButton('See all');

    expect(listVisibleNames()).toEqual(['José Ames', 'Zoe K']);
  });
});

it('loads the list with Retry after a failed read', async () => {
  const app = await launchApp(CLASS);
  const listStudents = jest
    .spyOn(app.repository, 'listStudents')
    .mockRejectedValue(new Error('disk I/O error'));
  await app.relaunch();
  await openTab('Students');
  listStudents.mockRestore();

  await pressButton('Retry');

  expect(listVisibleNames()).toHaveLength(3);
});

describe('form', () => {
  async function editMia() {
    const app = await launchApp({ students: CLASS.students, assessments: [{}, {}] });
    await openStudent('Mia T');
    await pressButton('Edit student');
    return app;
  }

  it('requires a name', async () => {
    await editMia();
    await enterText('Name', '  ');

    await pressButton('Save student');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('warns about a name that another student has', async () => {
    await editMia();

    await enterText('Name', 'zoe k');

    expect(screen.getByText(/already have a student with this name/)).toBeOnTheScreen();
  });

  it.each([
    [true, '3'],
    [false, '2'],
  ])(
    "with the answer %s, a corrected grade sets this year's records to grade %s",
    async (answer, studentGrade) => {
      const app = await editMia();
      app.device.confirmAnswer = answer;

      await chooseOption('Grade 3');
      await pressButton('Save student');

      expect(await listAllAssessments(app)).toMatchObject([{ studentGrade }, { studentGrade }]);
    },
  );

  it('says how many assessments a deletion removes', async () => {
    const { device } = await editMia();

    await pressButton('Delete student');

    expect(device.confirmations[0]?.message).toContain('2 assessments');
  });

  it('returns to the list without the deleted student', async () => {
    await editMia();

    await pressButton('Delete student');

    expect(listVisibleNames()).toEqual(['José Ames', 'Zoe K']);
  });

  it('moves an archived student to the Archived filter', async () => {
    await editMia();

    await pressButton(/^Archive student/);
    await pressButton('Back');
    expect(listVisibleNames()).not.toContain('Mia T');
    await chooseOption('Archived');

    expect(listVisibleNames()).toEqual(['Mia T']);
  });
});

describe('Student Detail', () => {
  async function openMia() {
    const assessments = [
      { passageTitle: 'Pond Life', textLevel: 'C', assessedAt: getDaysAgo(60) },
      { errors: 8 },
    ];
    const app = await launchApp({ students: [{}], assessments });
    await openStudent('Mia T');
    return app;
  }

  const deleteRow = (name: RegExp) =>
    fireOnLabel(name, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  it('describes a move to a harder text as growth', async () => {
    await openMia();

    expect(screen.getByText(/^Moved up from level C to J/)).toBeOnTheScreen();
  });

  it('shows the date, passage and text level of a tapped point', async () => {
    await openMia();
    await layOutCharts();

    await pressButton(/Pond Life.*97\.0% · Independent$/);

    expect(screen.getByText('Nov 13, 2026 · Pond Life · Level C')).toBeOnTheScreen();
  });

  it('shows the value of a tapped radar axis', async () => {
    await openMia();
    await layOutCharts();

    await pressButton(/^Inverse error rate: /);

    expect(screen.getByText('18 words per error')).toBeOnTheScreen();
  });

  it('restores both identical records when two deletions are undone', async () => {
    const app = await openMia();
    const expectedRecords = await listAllAssessments(app);
    await deleteRow(/^Pond Life/);
    await deleteRow(/^The Lost Kite/);
    expect(await listAllAssessments(app)).toEqual([]);

    await pressButton('Undo: Deleted “Pond Life”');
    await pressButton('Undo: Deleted “The Lost Kite”');

    expect(await listAllAssessments(app)).toEqual(expectedRecords);
  });

  it('cancels Undo when the student is deleted', async () => {
    await openMia();
    await deleteRow(/^Pond Life/);

    await pressButton('Edit student');
    await pressButton('Delete student');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});
