import { LONGEST_NAME } from '../data/edgeCaseData';
import { closeStudent, openStudent, scrollDown, scrollToEnd, type Scenario } from './scenarioSteps';

export const students: Scenario = async (preview, visitState) => {
  await preview.launch('data=sample');
  await preview.openTab('Students');
  await visitState('list');
  await preview.getControl('checkbox', /^Instructional/).click();
  await preview.press(/^Change sort/);
  await visitState('filtered');
  await preview.choose('Sort by first name');
  await preview.fill('Search students', 'xyz');
  await visitState('no-matches');
  await preview.press('Add student');
  await preview.fill('Name', 'Mia Tran');
  await visitState('add-same-name');
  await preview.press('Back');
  await preview.press('Discard');
  await openStudent(preview, 'Amir Haddad');
  await visitState('detail-empty');
  await closeStudent(preview);
  await openStudent(preview, 'Mia Tran');
  await visitState('detail');
  await scrollDown(preview, 640);
  await visitState('detail-charts');
  await scrollToEnd(preview);
  await preview.swipeLeft(preview.page.getByRole('button', { name: /WPM, .*%/ }).last());
  await visitState('detail-undo');
  await preview.press(/^Undo/);
  await preview.press('Edit student');
  await visitState('edit');
  await preview.press('Delete student');
  await visitState('delete-confirmation');
};

export const history: Scenario = async (preview, visitState) => {
  await preview.launch('data=sample');
  await preview.openTab('History');
  await visitState('list');
  await preview.fill('Search history', 'xyz');
  await visitState('no-matches');
  await preview.fill('Search history', 'mia');
  await preview.getControl('button', /^Mia Tran/).waitFor();
  await visitState('search');
  await preview.press(/^Mia Tran/);
  if (preview.isWide) await preview.press('Edit assessment');
  await scrollToEnd(preview);
  await visitState('edit');
  await preview.press('Share Report');
  await visitState('record-report');
  await scrollDown(preview, 650);
  await visitState('record-report-trend');
};

export const reports: Scenario = async (preview, visitState) => {
  await preview.launch('data=sample');
  await preview.openTab('Students');
  await preview.press('Class reports');
  await visitState('class-summary');
  await preview.choose('Conference pack');
  await visitState('batch');
  await preview.press('Back');
  await openStudent(preview, 'Mia Tran');
  await preview.press('Export Report');
  await scrollToEnd(preview);
  await visitState('student-table');
};

export const edgeCases: Scenario = async (preview, visitState) => {
  await preview.launch('data=edgeCases');
  await visitState('backup-reminder');
  await scrollToEnd(preview);
  await visitState('assess');
  await preview.openSetup('Live Assessment');
  await preview.choose(LONGEST_NAME);
  await preview.choose(/^The Remarkable/);
  await visitState('setup');
  await preview.continueSetup();
  await visitState('live');
  await preview.launch('data=edgeCases');
  await preview.openTab('Students');
  await visitState('students');
  await preview.choose('Archived');
  await visitState('archived');
  await preview.openTab('History');
  await visitState('history');
  await preview.press(/^Alexandria/);
  if (preview.isWide) await preview.press('Edit assessment');
  await visitState('results');
  await preview.press('Share Report');
  await visitState('report');
  await preview.launch('data=edgeCases');
  const chartCases = {
    Alexandria: 'longest',
    Nguyễn: 'identical',
    ليلى: 'one-day',
    王小明: 'low-untimed',
    'Theo Marsh': '500-records',
  };
  for (const [name, stateName] of Object.entries(chartCases)) {
    await openStudent(preview, name);
    await preview.choose('All Time');
    await visitState(`chart-${stateName}`);
    await closeStudent(preview);
  }
};
