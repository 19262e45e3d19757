import type { Repository } from '@/database/repository';
import { createDraft } from '@/domain/draft';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  createAssessment,
  createAssessmentInput,
  createStudentInput,
  getDaysAgo,
  NOW,
  setClock,
} from '../support/builders';
import { listAllAssessments, REPOSITORY_IMPLEMENTATIONS } from '../support/storage';

const DRAFT = createDraft(
  'draft-record',
  {
    mode: 'live',
    studentId: 'mia',
    passageTitle: null,
    textLevel: null,
    wordCount: 100,
    timeLimitMs: null,
    isNormEligible: false,
  },
  '2',
);

describe.each(REPOSITORY_IMPLEMENTATIONS)(
  'repository contract, writes: %s',
  (_name, createRepository) => {
    let repository: Repository;
    const listRecords = () => listAllAssessments({ repository });

    beforeEach(async () => {
      setClock(NOW);
      repository = await createRepository();
      await repository.saveStudent(createStudentInput());
    });

    it('reads back every field of a saved assessment', async () => {
      const input = createAssessmentInput({
        passageWordCount: 200,
        timeLimitMs: 60_000,
        isNormEligible: true,
        notes: `'); DROP TABLE students; -- "🦊"`,
      });

      await repository.saveAssessment(input);

      const timestamp = NOW.toISOString();
      expect(await repository.getAssessment(input.id)).toEqual({
        ...input,
        accuracy: 97,
        level: 'independent',
        studentName: 'Mia T',
        createdAt: timestamp,
        updatedAt: timestamp,
      });
    });

    it('recomputes accuracy and level instead of storing the given ones', async () => {
      const saved = await repository.saveAssessment(createAssessmentInput());

      await repository.updateAssessment({ ...saved, errors: 25 });

      expect(await listRecords()).toMatchObject([{ accuracy: 75, level: 'frustrational' }]);
    });

    it('stores one record for concurrent saves of one id', async () => {
      const input = createAssessmentInput();

      await Promise.all([repository.saveAssessment(input), repository.saveAssessment(input)]);

      expect(await listRecords()).toHaveLength(1);
    });

    it.each([
      { errors: 101 },
      { totalWords: 0 },
      { durationMs: 999 },
      { studentId: 'unknown' },
      { passageWordCount: 100 },
    ])('rejects an assessment with %j', async (fields) => {
      await expect(repository.saveAssessment(createAssessmentInput(fields))).rejects.toThrow();
    });

    it('rejects an update of an assessment that is not stored', async () => {
      await expect(repository.updateAssessment(createAssessmentInput())).rejects.toThrow(
        'not found',
      );
    });

    it('increases updatedAt when the clock has moved backward', async () => {
      setClock(getDaysAgo(400));

      const updated = await repository.saveStudent(createStudentInput({ name: 'Mia Tran' }));

      expect(Date.parse(updated.updatedAt)).toBe(NOW.getTime() + 1);
    });

    it('keeps the text that follows a U+0000 character', async () => {
      await repository.saveAssessment(createAssessmentInput({ notes: 'before\0after' }));

      expect(await listRecords()).toMatchObject([{ notes: 'beforeafter' }]);
    });

    it("keeps a student's records and their grade when the student is updated", async () => {
      await repository.saveAssessment(createAssessmentInput());

      await repository.saveStudent(createStudentInput({ grade: '3' }));

      expect(await listRecords()).toMatchObject([{ studentGrade: '2' }]);
    });

    it('regrades only the records from regradeSince on', async () => {
      for (const dayCount of [1, 300])
        await repository.saveAssessment(
          createAssessmentInput({ assessedAt: getDaysAgo(dayCount) }),
        );

      await repository.saveStudent(createStudentInput({ grade: '3' }), getDaysAgo(100));

      expect((await listRecords()).map((record) => record.studentGrade)).toEqual(['3', '2']);
    });

    it("deletes a student's assessments with the student", async () => {
      await repository.saveAssessment(createAssessmentInput());

      await repository.deleteStudent('mia');

      expect(await listRecords()).toEqual([]);
    });

    it('reinserts a deleted record unchanged', async () => {
      const record = createAssessment({ createdAt: getDaysAgo(9), updatedAt: getDaysAgo(8) });

      await repository.reinsertAssessment(record);

      expect(await listRecords()).toEqual([{ ...record, studentName: 'Mia T' }]);
    });

    it('merges changed settings with the defaults', async () => {
      await repository.updateSettings({ theme: 'dark', hapticsOn: false });

      expect(await repository.getSettings()).toEqual({
        ...DEFAULT_SETTINGS,
        theme: 'dark',
        hapticsOn: false,
      });
    });

    it('clears students, assessments, settings and the draft', async () => {
      await repository.saveAssessment(createAssessmentInput());
      await repository.updateSettings({ theme: 'dark' });
      await repository.saveDraft(DRAFT);

      await repository.clearAll();

      const state = await Promise.all([
        repository.listStudents(),
        listRecords(),
        repository.getSettings(),
        repository.getDraft(),
      ]);
      expect(state).toEqual([[], [], DEFAULT_SETTINGS, null]);
    });

    describe('draft', () => {
      beforeEach(() => repository.saveDraft(DRAFT));

      it('is kept when another assessment is saved', async () => {
        await repository.saveAssessment(createAssessmentInput());

        expect(await repository.getDraft()).toEqual(DRAFT);
      });

      it('is deleted when its assessment is saved, even if a late write follows', async () => {
        await repository.saveAssessment(createAssessmentInput({ id: DRAFT.assessmentId }));
        await repository.saveDraft(DRAFT);

        expect(await repository.getDraft()).toBeNull();
      });

      it('is deleted with its student, even if a late write follows', async () => {
        await repository.deleteStudent('mia');
        await repository.saveDraft(DRAFT);

        expect(await repository.getDraft()).toBeNull();
      });
    });
  },
);
