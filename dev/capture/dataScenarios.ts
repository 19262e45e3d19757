import { scrollToEnd, type Scenario } from './scenarioSteps';

const CLASS_LIST =
  'Room 12 class list\nStudent Name,Grade\n"Tran, Mia",2nd\nRosa Vega,Grade 2\nBen Adler,\nCora Finch,K\n,3';

export const settings: Scenario = async (preview, visitState) => {
  await preview.launch('data=sample');
  await preview.openTab('Settings');
  await visitState('top');
  await scrollToEnd(preview);
  await visitState('end');
  await preview.press(/^New school year/);
  await preview.choose('Move up: everyone');
  await preview.choose('Archive: Ava Brooks');
  await visitState('promotion');
  await preview.press('Apply Changes');
  await preview.press('Delete All Data');
  await preview.fill('Type DELETE to confirm', 'DELETE');
  await preview.getText(/moved up/).waitFor({ state: 'detached' });
  await visitState('delete-all');
};

export const backup: Scenario = async (preview, visitState) => {
  await preview.launch('data=sample');
  await preview.openTab('Settings');
  await preview.press(/^Save a backup/);
  await visitState('start');
  const { text } = await preview.shareFile('Make Backup File');
  await visitState('question');
  await preview.press("Yes, It's Saved");
  await preview.press('Restore from a backup');
  await preview.getText('Backup recorded').waitFor({ state: 'detached' });
  await visitState('restore');
  await preview.pickFile('Choose Backup File', text.slice(0, 5000));
  await visitState('restore-truncated');
  await preview.pickFile('Choose Backup File', text);
  await visitState('restore-up-to-date');
  await preview.launch('data=sample&seed=2');
  await preview.openTab('Settings');
  await preview.press('Restore from a backup');
  await preview.pickFile('Choose Backup File', text);
  await visitState('restore-preview');
};

export const rosterImport: Scenario = async (preview, visitState) => {
  await preview.launch('data=sample');
  await preview.openTab('Students');
  await preview.press('Import a class list');
  await visitState('start');
  await preview.pickFile(/^Choose a file/, Buffer.from([0x50, 0x4b, 0x03, 0x04, 0xff, 0x00]));
  await visitState('workbook');
  await preview.fill('Paste your list', CLASS_LIST);
  await preview.press('Preview List');
  await visitState('preview');
  await preview.press(/^Grade of Ben Adler/);
  await scrollToEnd(preview);
  await visitState('preview-rows');
};

export const faults: Scenario = async (preview, visitState) => {
  await preview.launch('fault=open');
  await visitState('open-error');
  await preview.launch('fault=newerSchema');
  await visitState('newer-schema');
  await preview.launch('data=sample&fault=read');
  await visitState('assess-read-error');
  await preview.openTab('Students');
  await visitState('students-read-error');
  await preview.openTab('History');
  await visitState('history-read-error');
  await preview.launch('data=sample');
  await preview.setFault('write');
  await preview.openTab('Settings');
  await preview.choose('WPS');
  await visitState('setting-write-error');
  await preview.launch('data=sample');
  await preview.setFault('slowRead');
  await preview.openTab('History');
  await visitState('history-loading');
};
