import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StudentStatus } from '@/domain/studentList';
import type { AssessmentInput, RangeFilter } from '@/domain/types';

export interface StudentDetailParams {
  studentId: string;
  /** The record that was just saved, for which Next student is offered. */
  savedRecord?: AssessmentInput;
}

export type TabParamList = {
  Assess: undefined;
  /** `selection` is the student in the detail pane of a wide window. */
  Students: { selection?: StudentDetailParams; status?: StudentStatus } | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveSession: undefined;
  WordsRead: undefined;
  ManualEntry: undefined;
  DraftResults: undefined;
  SavedResults: { assessmentId: string };
  StudentDetail: StudentDetailParams;
  StudentForm: { studentId?: string };
  RecordReport: { record: AssessmentInput };
  StudentReport: { studentId: string; range: RangeFilter };
  ClassReport: { studentIds: string[]; scopeLabel: string };
  RosterImport: undefined;
  Promotion: undefined;
  ScoringGuide: undefined;
  PracticeSession: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteAllData: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
