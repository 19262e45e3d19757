import { isBackupReminderDue } from '@/domain/backupReminder';
import { getInitials } from '@/domain/names';
import { getDefaultPromotionAction, shouldOfferPromotion } from '@/domain/promotion';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createOverduePredicate, listOverdueStudents, sortStudents } from '@/domain/studentList';
import type { StudentSummary } from '@/domain/types';

import { createAssessment, createStudent, getDaysAgo, NOW } from '../support/builders';

function createAssessedStudent(
  name: string,
  dayCount: number,
  errors: number,
  fields: Partial<StudentSummary> = {},
) {
  return createStudent({
    name,
    latestAssessment: createAssessment({ assessedAt: getDaysAgo(dayCount), errors }),
    ...fields,
  });
}

const getNames = (students: StudentSummary[]) => students.map((student) => student.name);

describe('overdue students', () => {
  it.each([
    [27, 3, false],
    [28, 3, true],
    [13, 20, false],
    [14, 20, true],
  ])(
    'a record of %d days ago with %d errors in 100 words gives isOverdue=%s',
    (dayCount, errors, expected) => {
      expect(createOverduePredicate(NOW)(createAssessedStudent('Mia', dayCount, errors))).toBe(
        expected,
      );
    },
  );

  it('lists Frustrational readers first, then never assessed, then the oldest record', () => {
    const students = [
      createAssessedStudent('Ava', 30, 3),
      createAssessedStudent('Ben', 60, 3),
      createStudent({ name: 'Cy' }),
      createAssessedStudent('Di', 15, 20),
    ];

    expect(getNames(listOverdueStudents(students, NOW))).toEqual(['Di', 'Cy', 'Ben', 'Ava']);
  });

  it('leaves out archived students', () => {
    expect(listOverdueStudents([createStudent({ archivedAt: getDaysAgo(1) })], NOW)).toEqual([]);
  });
});

describe('sortStudents', () => {
  const students = [
    createAssessedStudent('Ana Zane', 5, 2),
    createStudent({ name: 'Bo Éames' }),
    createAssessedStudent('Cy Adams Jr.', 1, 9),
  ];

  it.each([
    ['lastName', ['Cy Adams Jr.', 'Bo Éames', 'Ana Zane']],
    ['lastAssessed', ['Bo Éames', 'Ana Zane', 'Cy Adams Jr.']],
    ['accuracy', ['Cy Adams Jr.', 'Ana Zane', 'Bo Éames']],
  ] as const)('sorts by %s', (sort, expectedNames) => {
    expect(getNames(sortStudents(students, sort))).toEqual(expectedNames);
  });
});

it.each([
  ['Mia Tran', 'MT'],
  ['Amir', 'A'],
  ['Cy Adams, Jr.', 'CA'],
  ['ليلى عبد الرحمن', 'ل'],
  ['🦊', ''],
])('getInitials(%j) is %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

describe('promotion', () => {
  const august = new Date(2027, 7, 20);
  const returningStudent = createAssessedStudent('Mia', 0, 3);

  it.each([
    ['a returning student', {}, 'promote'],
    ['a grade 5 student', { grade: '5', latestAssessment: null }, 'archive'],
    ['a student added in the summer', { createdAt: new Date(2027, 6, 1).toISOString() }, 'keep'],
    ['a student whose grade was already changed', { grade: '3' }, 'keep'],
  ] as const)('the default action for %s', (_description, fields, expectedAction) => {
    expect(
      getDefaultPromotionAction({ ...returningStudent, ...fields }, DEFAULT_SETTINGS, august),
    ).toBe(expectedAction);
  });

  it.each([
    [new Date(2027, 6, 31), false],
    [new Date(2027, 7, 1), true],
  ])('on %s, shouldOfferPromotion is %s', (now, expected) => {
    expect(shouldOfferPromotion([returningStudent], DEFAULT_SETTINGS, now)).toBe(expected);
  });

  it('is not offered in August after a promotion in June', () => {
    expect(
      shouldOfferPromotion(
        [returningStudent],
        { ...DEFAULT_SETTINGS, promotedSchoolYear: 2027 },
        august,
      ),
    ).toBe(false);
  });
});

describe('isBackupReminderDue', () => {
  it.each([
    [19, 30, false],
    [20, 1, true],
    [1, 31, true],
  ])('for %d records of %d days ago is %s', (recordCount, dayCount, expected) => {
    expect(isBackupReminderDue(Array(recordCount).fill(getDaysAgo(dayCount)), null, NOW)).toBe(
      expected,
    );
  });

  it.each([
    [6, false],
    [7, true],
  ])('%d days after a dismissal is %s', (dayCount, expected) => {
    expect(isBackupReminderDue([getDaysAgo(40)], getDaysAgo(dayCount), NOW)).toBe(expected);
  });
});
