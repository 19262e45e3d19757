import fc from 'fast-check';

import { parseGradeText } from '@/domain/rosterGrades';
import { parseRoster, parseRosterFile } from '@/domain/rosterImport';

/** Returns each student as "name/grade". */
function listStudents(text: string) {
  return parseRoster(text).students.map(({ name, grade }) =>
    grade === null ? name : `${name}/${grade}`,
  );
}

describe('lists without a header', () => {
  it.each([
    ['names', ' Rosa  Vega \n\nBen\n', ['Rosa Vega', 'Ben']],
    [
      'last name first',
      "Vega, Rosa\nDel Rio, Ana Luz\nO'Hara,Ben",
      ['Rosa Vega', 'Ana Luz Del Rio', "Ben O'Hara"],
    ],
    ['mixed orders', 'Vega, Rosa\nBen Adler\nCora Finch', ['Rosa Vega', 'Ben Adler', 'Cora Finch']],
    [
      'numbers and bullets',
      '1. Rosa Vega\n2) Ben Adler\n• Cora Finch\n- Dev Shah',
      ['Rosa Vega', 'Ben Adler', 'Cora Finch', 'Dev Shah'],
    ],
    ['numbered, last name first', '1. Vega, Rosa\n2. Adler, Ben', ['Rosa Vega', 'Ben Adler']],
    ['a row number column', '1\tRosa Vega\n2\tBen Adler', ['Rosa Vega', 'Ben Adler']],
    ['name and grade cells', 'Rosa Vega\t2\nBen Adler\tK', ['Rosa Vega/2', 'Ben Adler/K']],
    ['grade before name', '3rd,Rosa Vega\nK,Ben Adler', ['Rosa Vega/3', 'Ben Adler/K']],
    ['first, last and grade cells', 'Rosa\tVega\t2\nBen\tAdler\tK', ['Rosa Vega/2', 'Ben Adler/K']],
    ['last, first and grade', 'Vega, Rosa, 2\nAdler, Ben, K', ['Rosa Vega/2', 'Ben Adler/K']],
    ['a comma inside a tab cell', 'Vega, Rosa\t2\nAdler, Ben\t1', ['Rosa Vega/2', 'Ben Adler/1']],
    [
      'an id and an email',
      '70012\tRosa Vega\trosa@example.org\n70013\tBen Adler\tben@example.org',
      ['Rosa Vega', 'Ben Adler'],
    ],
    [
      'a grade after the name',
      'Rosa Vega - 2nd\nBen Adler (K)\nCora Finch 3',
      ['Rosa Vega/2', 'Ben Adler/K', 'Cora Finch/3'],
    ],
    ['last initials', 'Zoe K\nRosa V.', ['Zoe K', 'Rosa V.']],
    [
      'suffixes',
      'Adler, Ben, Jr.\nShah, Dev\nFinch Jr., Leo',
      ['Ben Adler Jr.', 'Dev Shah', 'Leo Finch Jr.'],
    ],
    ['one line', 'Rosa Vega, Ben Adler, Cora Finch', ['Rosa Vega', 'Ben Adler', 'Cora Finch']],
    ['a title', "Mrs. Lowe's class\nRosa Vega\nBen Adler", ['Rosa Vega', 'Ben Adler']],
    ['last name first, with semicolons', 'Vega; Rosa\nAdler; Ben', ['Rosa Vega', 'Ben Adler']],
    ['a report title', 'Enrollment report\n\nRosa Vega\t２', ['Rosa Vega/2']],
    ['a repeated name', 'Rosa Vega\nRosa Vega', ['Rosa Vega', 'Rosa Vega']],
    ['other scripts', 'Nguyễn Hương\n王小明\nليلى', ['Nguyễn Hương', '王小明', 'ليلى']],
  ])('reads %s', (_description, text, expectedStudents) => {
    expect(listStudents(text)).toEqual(expectedStudents);
  });
});

describe('lists with a header', () => {
  it.each([
    'First Name,Last Name,Grade\nRosa,Vega,2',
    'GRADE_LEVEL;LASTNAME;FIRSTNAME\r\n02;Vega;Rosa\r\n',
    'student.firstName|student.lastName|student.grade\rRosa|Vega|second',
    'sep=;\nName;Gr\n"Vega, Rosa";2nd',
    '\uFEFFSpring roster,,\n,,\n Student Name , Grade , Bus\n "Vega, Rosa" , Grade 2 , 14\n,,',
    'Name,Grade\nVega, Rosa,2',
    'Teacher First Name,Teacher Last Name,Class Name,Student,Grade Level\nLee,Lowe,Room 4,Rosa Vega,2',
    'Parent Name\tStudent Legal First Name\tMiddle Name\tStudent Legal Last Name\tCurrent Grade Level\nAna Vega\tRosa\tM\tVega\t2',
    'Student Name (Last, First)\tGrade\nVega, Rosa\t2',
    'role,givenName,familyName,grades\nteacher,Lee,Lowe,\nstudent,Rosa,Vega,02',
    'Student #,Name,Grade\n7001,Rosa Vega,2',
    'Last Name,First Name,Grade\nDate,,\nPoints,,\nVega,Rosa,2',
    'Name,Status,Grade\nBen Adler,Withdrawn,2\nRosa Vega,Active,2',
    'Name,Grade\nRosa Vega,2\nName,Grade\nTotal,1',
  ])('reads Rosa Vega in grade 2 from %j', (text) => {
    expect(listStudents(text)).toEqual(['Rosa Vega/2']);
  });

  it('merges rows with the same id and keeps namesakes with different ids', () => {
    expect(
      listStudents('Student ID,Name,Guardian\n1,Rosa Vega,Ana\n1,Rosa Vega,Luis\n2,Rosa Vega,Eva'),
    ).toEqual(['Rosa Vega', 'Rosa Vega']);
  });

  it('gives the row number and the reason of every row that is left out', () => {
    const { skippedRows } = parseRoster(
      'Room 4\nID,Name,Role\n1,Lee Lowe,Teacher\n\n2,Rosa Vega,\n2,Rosa Vega,\n3,,',
    );

    expect(skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason])).toEqual([
      [1, 'A heading or total, not a student'],
      [3, 'Not a student (Teacher)'],
      [6, 'Same student as row 5'],
      [7, 'No student name'],
    ]);
  });

  it('swaps whole name parts', () => {
    expect(parseRoster('First,Last\nDel Rio,Ana Luz').swappedNames).toEqual(['Ana Luz Del Rio']);
  });
});

describe('parseGradeText', () => {
  it.each([
    ['K', ['k', 'KG', 'Kinder', 'KINDERGARTEN', '0', '00', 'Grade K']],
    [
      '1',
      [
        '1',
        '01',
        '1st',
        'First',
        'grade one',
        'Gr. 1',
        'G1',
        '1.0',
        '1st Grade',
        '1B',
        'Grade-1',
        '="01"',
      ],
    ],
    ['Other', ['PK', 'Pre-K', 'TK', 'PreKindergarten', '-1', '6', '12th', 'Ungraded', 'other']],
    [null, ['', '88', 'A', '1/2', 'K-1', '2.5', 'n/a']],
  ])('reads spellings of %j', (expectedGrade, spellings) => {
    expect(spellings.map(parseGradeText)).toEqual(spellings.map(() => expectedGrade));
  });
});

describe('refusals', () => {
  it('accepts 2,000 students', () => {
    expect(listStudents('Rosa Vega\n'.repeat(2000))).toHaveLength(2000);
  });

  it('refuses 2,001 students', () => {
    expect(parseRoster('Rosa Vega\n'.repeat(2001)).errorMessage).toContain('2,000 students');
  });

  it('refuses more than 2 MB', () => {
    expect(parseRoster('x'.repeat(2 * 1024 * 1024 + 1)).errorMessage).toContain('2 MB');
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(
      parseRoster('Name,Grade\nRosa Vega,2\n"Ben Adler,2\nCora Finch,2').errorMessage,
    ).toContain('Row 3');
  });

  it.each([
    ['Windows-1252', Buffer.from('José Vega', 'latin1')],
    ['UTF-16', Buffer.from('Rosa Vega', 'utf16le')],
    ['a workbook', Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00])],
  ])('says how to save %s', (_description, bytes) => {
    expect(parseRosterFile(new Uint8Array(bytes)).errorMessage).toContain('CSV UTF-8');
  });
});

it('returns a result with non-blank names for arbitrary text', () => {
  const tokenArbitrary = fc.oneof(
    fc.constantFrom(',', '\t', ';', '\n', '"', ' ', 'Name', 'Last', 'Grade', '2', 'Jr.'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(tokenArbitrary, { maxLength: 40, size: 'max' }), (tokens) => {
      expect(
        parseRoster(tokens.join('')).students.filter(({ name }) => name.trim() === ''),
      ).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
