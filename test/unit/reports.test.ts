import fc from 'fast-check';
import Papa from 'papaparse';

import type { Assessment } from '@/domain/types';
import { buildBatchReport, buildClassSummaryReport } from '@/reports/classReport';
import { buildAssessmentsCsv, buildClassSummaryCsv } from '@/reports/csv';
import { buildFileName } from '@/reports/fileName';
import { renderReportHtml } from '@/reports/reportHtml';
import type { ReportOptions } from '@/reports/reportModel';
import { buildRecordReport, buildStudentReport } from '@/reports/studentReport';

import {
  createAssessment,
  createStudent,
  getDaysAgo,
  ignoreProgress,
  NOW,
} from '../support/builders';

const OPTIONS: ReportOptions = { includesNotes: true, primarySpeed: 'wpm', now: NOW };

function parseCsv(bytes: Uint8Array) {
  return Papa.parse<Record<string, string>>(new TextDecoder().decode(bytes), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

function exportRecord(fields: Partial<Assessment>, options = OPTIONS) {
  return buildAssessmentsCsv(
    [{ ...createAssessment(fields), studentName: 'Nguyễn, "Mia" 🦊' }],
    options,
    ignoreProgress,
  );
}

describe('CSV', () => {
  it('writes each cell in its documented format', async () => {
    const bytes = await exportRecord({
      assessedAt: NOW.toISOString(),
      totalWords: 60,
      passageWordCount: 200,
      errors: 9,
      timeLimitMs: 60_000,
      isNormEligible: true,
      notes: 'Line 1\nLine 2',
    });

    expect(parseCsv(bytes)).toEqual([
      {
        Student: 'Nguyễn, "Mia" 🦊',
        Grade: '2',
        Date: '2027-01-12 09:41',
        Mode: 'Manual',
        Passage: 'The Lost Kite',
        'Text level': 'J',
        'Passage words': '200',
        'Words read': '60',
        Errors: '9',
        'Self-corrections': '1',
        'Accuracy (%)': '85.0',
        Level: 'Frustrational',
        'Error rate (1:n)': '7',
        'SC rate (1:n)': '10',
        'Duration (s)': '60',
        WPM: '60',
        WPS: '1.00',
        WCPM: '51',
        'One-minute check': 'Yes',
        'First reading at grade level': 'Yes',
        'Percentile band, Hasbrouck & Tindal (2017)': '10th–25th',
        'Median WCPM': '84',
        Notes: 'Line 1\nLine 2',
      },
    ]);
  });

  it('leaves undefined values empty', async () => {
    const [row] = parseCsv(await exportRecord({ durationMs: null, errors: 0, selfCorrections: 0 }));

    expect(row).toMatchObject({
      WPM: '',
      WPS: '',
      WCPM: '',
      'Duration (s)': '',
      'Error rate (1:n)': '',
      'SC rate (1:n)': '',
    });
  });

  it('starts with a byte order mark', async () => {
    expect([...(await exportRecord({})).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it.each(['=1+1', '+1', '-ed endings', '@SUM(A1)', '=1+1\nsecond line'])(
    'escapes the formula %j',
    async (notes) => {
      expect(parseCsv(await exportRecord({ notes }))[0]?.Notes).toBe(`'${notes}`);
    },
  );

  it('omits notes when they are not included', async () => {
    expect(
      parseCsv(await exportRecord({ notes: 'private' }, { ...OPTIONS, includesNotes: false }))[0],
    ).not.toHaveProperty('Notes');
  });

  it('has one row for each record across batches', async () => {
    const records = Array(2001).fill({ ...createAssessment(), studentName: 'Mia' });

    expect(parseCsv(await buildAssessmentsCsv(records, OPTIONS, ignoreProgress))).toHaveLength(
      2001,
    );
  });

  it('has a class summary row for a student without records', () => {
    expect(
      parseCsv(buildClassSummaryCsv([{ student: createStudent(), records: [] }], OPTIONS)),
    ).toMatchObject([{ Student: 'Mia T', Date: '' }]);
  });
});

describe('HTML', () => {
  const renderRecords = (records: Assessment[], options = OPTIONS) =>
    renderReportHtml(buildStudentReport(createStudent(), records, 'All Time', options));

  it('escapes user text in every position', () => {
    const text = '<img src=x>';
    const student = createStudent({ name: text, groupName: text });
    const records = [
      createAssessment({ passageTitle: text, textLevel: '<img>', notes: text }),
      createAssessment({ assessedAt: getDaysAgo(9) }),
    ];
    const reports = [
      buildStudentReport(student, records, text, OPTIONS),
      buildClassSummaryReport([{ student, records }], text, OPTIONS),
    ];

    const html = reports.map(renderReportHtml).join('');

    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain('<img');
  });

  it('omits notes when they are not included', () => {
    const records = [
      createAssessment({ notes: 'private' }),
      createAssessment({ notes: 'private' }),
    ];

    expect(renderRecords(records, { ...OPTIONS, includesNotes: false })).not.toContain('private');
  });

  it('cites the norms where a percentile appears', () => {
    expect(renderRecords([createAssessment({ isNormEligible: true })])).toMatch(
      /50th–75th percentile[^]*Technical Report No\. 1702/,
    );
  });

  it('names the Common Core standards', () => {
    expect(renderRecords([createAssessment({ isNormEligible: true })])).toContain(
      'Evidence for RF.2.4b, RF.2.4c',
    );
  });
});

describe('report model', () => {
  it('splits 60 records into tables that together have each record once', () => {
    const records = Array.from({ length: 60 }, (_, index) =>
      createAssessment({ assessedAt: getDaysAgo(index) }),
    );

    const { blocks } = buildStudentReport(createStudent(), records, 'All Time', OPTIONS)
      .sectionBuilders[0]!();

    expect(blocks.flatMap((block) => (block.kind === 'table' ? block.rows.length : []))).toEqual([
      20, 20, 20,
    ]);
  });

  it('shows the grade of the record after a promotion', () => {
    expect(
      buildRecordReport(createStudent({ grade: '3' }), createAssessment(), [], OPTIONS)
        .sectionBuilders[0]!().subtitle,
    ).toBe('Grade 2');
  });

  it("keeps other students' names out of each section of a batch report", () => {
    const entries = ['Mia', 'Noah'].map((name) => ({
      student: createStudent({ name }),
      records: [createAssessment(), createAssessment()],
    }));

    const sections = buildBatchReport(entries, OPTIONS).sectionBuilders.map(
      (buildSection) => new Set(JSON.stringify(buildSection()).match(/Mia|Noah/g)),
    );

    expect(sections).toEqual([new Set(['Mia']), new Set(['Noah'])]);
  });
});

describe('buildFileName', () => {
  it.each([
    ['Mia T', 'Mia T - Reading report - 2027-01-12.pdf'],
    ['Nguyễn 🦊', 'Nguyễn 🦊 - Reading report - 2027-01-12.pdf'],
    ['../a/b: 100%', 'a b 100 - Reading report - 2027-01-12.pdf'],
    ['...', 'Reading report - 2027-01-12.pdf'],
  ])('names a report of %j', (name, expectedFileName) => {
    expect(buildFileName([name, 'Reading report'], NOW, 'pdf')).toBe(expectedFileName);
  });

  it('returns one visible path segment of at most 255 bytes for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (name) => {
        const fileName = buildFileName([name, 'Reading report'], NOW, 'pdf');
        expect(fileName).not.toMatch(/^\.|[/\\\0\n]/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
