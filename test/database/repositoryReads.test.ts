import type { AssessmentFilter, Repository } from '@/database/repository';

import { getDaysAgo, NOW, setClock } from '../support/builders';
import { insertData, REPOSITORY_IMPLEMENTATIONS, type StoredData } from '../support/storage';

const STUDENTS = [{}, { id: 'jose', name: "José Đặng O'Neil" }];

describe.each(REPOSITORY_IMPLEMENTATIONS)(
  'repository contract, reads: %s',
  (_name, createRepository) => {
    let repository: Repository;

    const insertAssessments = (assessments: StoredData['assessments']) =>
      insertData(repository, { assessments });

    async function listIds(filter: Partial<AssessmentFilter> = {}, query = '') {
      return (await repository.listAssessments({ range: 'allTime', ...filter }, query)).map(
        (record) => record.id,
      );
    }

    beforeEach(async () => {
      setClock(NOW);
      repository = await createRepository();
      await insertData(repository, { students: STUDENTS });
    });

    it('lists students by name, each with the latest assessment by date', async () => {
      await insertAssessments([{ errors: 8 }, { errors: 20, assessedAt: getDaysAgo(9) }]);

      expect(await repository.listStudents()).toMatchObject([
        { id: 'jose', latestAssessment: null },
        { id: 'mia', latestAssessment: { accuracy: 92, level: 'instructional', textLevel: 'J' } },
      ]);
    });

    it('orders by assessedAt, then createdAt, then id', async () => {
      await insertAssessments([
        { id: 'b' },
        { id: 'c' },
        { id: 'older', assessedAt: getDaysAgo(5) },
      ]);
      setClock(getDaysAgo(-1));
      await insertAssessments([{ id: 'a' }]);

      expect(await listIds()).toEqual(['a', 'c', 'b', 'older']);
    });

    it('includes a record exactly 30 days old in Last Month, and none older', async () => {
      const olderBy1Ms = new Date(Date.parse(getDaysAgo(30)) - 1).toISOString();
      await insertAssessments([
        { id: 'inside', assessedAt: getDaysAgo(30) },
        { id: 'outside', assessedAt: olderBy1Ms },
      ]);

      expect(await listIds({ range: 'lastMonth' })).toEqual(['inside']);
    });

    it('applies the search before Last 10', async () => {
      await insertAssessments(
        Array.from({ length: 24 }, (_, index) => ({
          id: `r${index}`,
          assessedAt: getDaysAgo(index),
          studentId: index < 12 ? 'mia' : 'jose',
        })),
      );

      expect(await listIds({ range: 'last10' }, 'jose')).toEqual(
        Array.from({ length: 10 }, (_, index) => `r${index + 12}`),
      );
    });

    it('pages through records with equal dates without a gap or a repeat', async () => {
      await insertAssessments(['a', 'b', 'c'].map((id) => ({ id })));
      const [, lastOfPage] = await repository.listAssessments({ range: 'allTime', limit: 2 }, '');

      expect(await listIds({ olderThan: lastOfPage })).toEqual(['a']);
    });

    it.each([
      ['  JOSE   dang ', ['match']],
      ['o’neil', ['match']],
      ['jose pond cafe', ['match']],
      ['100%', ['match']],
      ['%', ['match']],
      ['_', []],
      ['jose kite', []],
      ["' OR 1=1 --", []],
    ])('searching for %j finds %j', async (query, expectedIds) => {
      await insertAssessments([
        {},
        { id: 'match', studentId: 'jose', passageTitle: 'Pond Life', notes: 'Café: 100% focused' },
      ]);

      expect(await listIds({}, query)).toEqual(expectedIds);
    });

    it("finds records by a student's new name", async () => {
      await insertAssessments([{ id: 'record' }]);

      await insertData(repository, { students: [{ name: 'Rosa' }] });

      expect(await listIds({}, 'rosa')).toEqual(['record']);
    });

    it('sums the records of one student', async () => {
      await insertAssessments([
        { totalWords: 80, errors: 29 },
        { errors: 3 },
        { studentId: 'jose' },
      ]);

      expect(await repository.sumAssessments({ range: 'allTime', studentId: 'mia' }, '')).toEqual({
        recordCount: 2,
        accuracyTenthsSum: 1608,
      });
    });
  },
);
