import { useDeferredValue, useMemo, useState } from 'react';

import { joinDetails, LATEST_LEVEL_LABELS } from '@/domain/formatting';
import {
  filterStudents,
  getLatestLevel,
  isActive,
  listGroupNames,
  searchStudents,
  sortStudents,
  STUDENT_STATUS_LABELS,
  type StudentStatus,
} from '@/domain/studentList';
import type { LatestLevel, StudentSummary } from '@/domain/types';
import { useSettingsStore } from '@/stores/settingsStore';

import { useNow } from './useNow';

export interface StudentListFilter {
  query: string;
  groupName: string | null;
  level: LatestLevel | null;
}

export const EMPTY_STUDENT_FILTER: StudentListFilter = { query: '', groupName: null, level: null };

export interface StudentList {
  filter: StudentListFilter;
  updateFilter(changes: Partial<StudentListFilter>): void;
  groupNames: string[];
  /** The students of the status and group, which the level breakdown counts. */
  classStudents: StudentSummary[];
  visibleStudents: StudentSummary[];
  /** Describes the filter, for the heading of a class report. */
  scopeLabel: string;
}

export function useStudentList(students: StudentSummary[], status: StudentStatus): StudentList {
  const now = useNow();
  const sort = useSettingsStore((settings) => settings.studentSort);
  const [filter, setFilter] = useState(EMPTY_STUDENT_FILTER);
  const query = useDeferredValue(filter.query);
  const { level } = filter;
  const groupNames = useMemo(
    () =>
      listGroupNames(students.filter((student) => isActive(student) === (status !== 'archived'))),
    [students, status],
  );
  // A selected group can disappear when its last student is edited, archived or deleted.
  const groupName = groupNames.find((name) => name === filter.groupName) ?? null;

  const classStudents = useMemo(
    () => sortStudents(filterStudents(students, { status, groupName }, now), sort),
    [students, status, groupName, now, sort],
  );
  const visibleStudents = useMemo(
    () =>
      searchStudents(classStudents, query).filter(
        (student) => level === null || getLatestLevel(student) === level,
      ),
    [classStudents, query, level],
  );

  const filterLabel = joinDetails(
    groupName,
    status !== 'active' && STUDENT_STATUS_LABELS[status],
    level && LATEST_LEVEL_LABELS[level],
    query.trim() && `Matching “${query.trim()}”`,
  );
  return {
    filter: { ...filter, groupName },
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    groupNames,
    classStudents,
    visibleStudents,
    scopeLabel: filterLabel || STUDENT_STATUS_LABELS.active,
  };
}
