import { fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { FlatList } from 'react-native';

import { HISTORY_PAGE_SIZE } from '@/hooks/useHistory';

import {
  advanceTime,
  chooseOption,
  enterText,
  flushUpdates,
  getButton,
  launchApp,
  openManualEntry,
  openStudent,
  openTab,
  pressButton,
  setSwitch,
  TABLET_WIDTH,
} from '../support/appDriver';
import { getDaysAgo, MOCK_VIEW_BOUNDS } from '../support/builders';

const countCsvRecords = (text: string) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data.length;

describe('History', () => {
  const TWO_PAGES = {
    students: [{}],
    assessments: Array.from({ length: HISTORY_PAGE_SIZE * 2 }, (_, index) => ({
      errors: index < HISTORY_PAGE_SIZE ? 0 : 10,
    })),
  };

  it('groups by week and then by month', async () => {
    await launchApp({
      students: [{}],
      assessments: [0, 7, 10, 40].map((days) => ({ assessedAt: getDaysAgo(days) })),
    });

    await openTab('History');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'History',
      'This week',
      'Last week',
      'January',
      'December 2026',
    ]);
  });

  it('counts and averages a period over records that are not loaded yet', async () => {
    await launchApp(TWO_PAGES);

    await openTab('History');

    expect(screen.getByText('80 records · mean 95.0%')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await launchApp(TWO_PAGES);
    await openTab('History');

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await flushUpdates();

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(80);
  });

  it('exports records that are not loaded yet', async () => {
    const { device } = await launchApp(TWO_PAGES);
    await openTab('History');

    await pressButton('Export CSV');

    expect(countCsvRecords(device.sharedFiles[0]!.text)).toBe(80);
  });

  it('has a separate state for no matches', async () => {
    await launchApp({ students: [{}], assessments: [{}] });
    await openTab('History');

    await enterText('Search history', 'zebra');

    expect(screen.getByText('No matching assessments')).toBeOnTheScreen();
  });

  it('shows the selected record beside the list on iPad', async () => {
    await launchApp({
      windowWidth: TABLET_WIDTH,
      students: [{}],
      assessments: [{}, { errors: 20, assessedAt: getDaysAgo(3) }],
    });
    await openTab('History');

    await pressButton(/80\.0%/);

    expect(screen.getByLabelText('Error rate: 1:5')).toBeOnTheScreen();
  });
});

describe('student report', () => {
  async function openReport() {
    const app = await launchApp({
      students: [{}],
      assessments: [{ notes: 'Private note' }, { assessedAt: getDaysAgo(40) }],
    });
    await openStudent('Mia T');
    await pressButton('Export Report');
    return app;
  }

  it('shares a PDF with a readable name, anchored at its button', async () => {
    const { device, services } = await openReport();

    await pressButton('Share PDF');

    expect(device.sharedFiles[0]?.fileName).toBe('Mia T - Reading report - 2027-01-12.pdf');
    expect(services.files.shareFile).toHaveBeenCalledWith(expect.any(String), MOCK_VIEW_BOUNDS);
  });

  it.each(['Share PDF', 'Share CSV'])(
    'leaves notes out of %s when they are switched off',
    async (buttonName) => {
      const { device } = await openReport();

      await pressButton(buttonName);
      await setSwitch('Include notes', false);
      await pressButton(buttonName);

      expect(device.sharedFiles.map(({ text }) => text.includes('Private note'))).toEqual([
        true,
        false,
      ]);
    },
  );

  it('shows an error when the PDF times out', async () => {
    const { services } = await openReport();
    services.files.printPdf.mockReturnValue(new Promise(() => {}));

    await pressButton('Share PDF');
    await advanceTime(30_000);

    expect(screen.getByText(/^The PDF took too long/)).toBeOnTheScreen();
  });

  it('can share again while an earlier share is still pending', async () => {
    const { services } = await openReport();
    services.files.shareFile.mockReturnValue(new Promise(() => {}));

    await pressButton('Share PDF');

    expect(getButton('Share PDF')).toBeEnabled();
  });
});

it('covers the 10 latest records up to an unsaved one in its report', async () => {
  await launchApp({
    students: [{}],
    assessments: Array.from({ length: 12 }, (_, index) => ({ assessedAt: getDaysAgo(index + 1) })),
  });
  await openManualEntry('100');
  await pressButton('Save');

  await pressButton('Share Report');

  expect(
    screen.getByText('The 10 latest assessments, up to and including this one'),
  ).toBeOnTheScreen();
});

describe('class reports', () => {
  async function openOwlsReport() {
    const students = [
      { groupName: 'Owls' },
      { id: 'noah', name: 'Noah B' },
      { id: 'zoe', name: 'Zoe K', groupName: 'Owls' },
    ];
    const app = await launchApp({
      students,
      assessments: [{ notes: 'Private note' }, { assessedAt: getDaysAgo(9) }],
    });
    await openTab('Students');
    await chooseOption('Owls');
    await pressButton('Class reports');
    return app;
  }

  it('has one summary row for each filtered student', async () => {
    const { device } = await openOwlsReport();

    await pressButton('Share CSV');

    expect(countCsvRecords(device.sharedFiles[0]!.text)).toBe(2);
  });

  it('leaves notes out of the batch report by default', async () => {
    const { device } = await openOwlsReport();
    await chooseOption('Conference pack');

    await pressButton('Share PDF');

    expect(device.sharedFiles[0]).toEqual({
      fileName: 'Conference pack - 2027-01-12.pdf',
      text: expect.not.stringContaining('Private note'),
    });
  });
});
