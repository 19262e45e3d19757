import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import {
  STUDENT_SORTS,
  STUDENT_STATUS_LABELS,
  type StudentSort,
  type StudentStatus,
} from '@/domain/studentList';

const SORT_LABELS: Record<StudentSort, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  lastAssessed: 'Last assessed',
  accuracy: 'Accuracy',
};

interface StudentFiltersProps {
  sort: StudentSort;
  status: StudentStatus;
  groupName: string | null;
  groupNames: string[];
  hasArchivedStudents: boolean;
  onSortChange(sort: StudentSort): void;
  onStatusChange(status: StudentStatus): void;
  onGroupChange(groupName: string | null): void;
}

export function StudentFilters(props: StudentFiltersProps): ReactElement {
  const {
    sort,
    status,
    groupName,
    groupNames,
    hasArchivedStudents,
    onSortChange,
    onStatusChange,
    onGroupChange,
  } = props;
  const [isChoosingSort, setIsChoosingSort] = useState(false);

  function renderStatusChip(chipStatus: StudentStatus): ReactElement {
    const isSelected = chipStatus === status;
    return (
      <Chip
        title={STUDENT_STATUS_LABELS[chipStatus]}
        isSelected={isSelected}
        onPress={() => onStatusChange(isSelected ? 'active' : chipStatus)}
      />
    );
  }

  if (isChoosingSort) {
    return (
      <Row isWrapping>
        {STUDENT_SORTS.map((option) => (
          <Chip
            key={option}
            title={SORT_LABELS[option]}
            label={`Sort by ${SORT_LABELS[option].toLowerCase()}`}
            isSelected={option === sort}
            onPress={() => {
              onSortChange(option);
              setIsChoosingSort(false);
            }}
          />
        ))}
      </Row>
    );
  }
  return (
    <ChipRow>
      <Chip
        title={SORT_LABELS[sort]}
        label={`Change sort, now ${SORT_LABELS[sort].toLowerCase()}`}
        icon={ArrowDownUp}
        onPress={() => setIsChoosingSort(true)}
      />
      {renderStatusChip('overdue')}
      {groupNames.map((name) => (
        <Chip
          key={name}
          title={name}
          isSelected={name === groupName}
          onPress={() => onGroupChange(name === groupName ? null : name)}
        />
      ))}
      {(hasArchivedStudents || status === 'archived') && renderStatusChip('archived')}
    </ChipRow>
  );
}
