import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { Draft } from '@/domain/draft';
import type { AssessmentInput } from '@/domain/types';

import type { RootParamList, StudentDetailParams } from './routes';

type StackRoute = { name: keyof RootParamList; params?: object };
type StackAction = (state: NavigationState) => NavigationAction;

/** Replaces every screen above the tabs, which stay mounted. Dispatch it on the root stack. */
export function resetStack(routes: StackRoute[], tabsParams?: RootParamList['Tabs']): StackAction {
  return (state) => {
    const tabsRoutes = state.routes.slice(0, 1).map((route) => ({ ...route, params: tabsParams }));
    return CommonActions.reset({
      index: routes.length,
      routes: [...tabsRoutes, ...routes] as PartialState<NavigationState>['routes'],
    });
  };
}

/** Opens the draft at its step, with the earlier steps under it. */
export function openDraft({ setup, step }: Draft): StackAction {
  const routes: StackRoute[] = [{ name: setup.mode === 'live' ? 'LiveSession' : 'ManualEntry' }];
  if (setup.mode === 'live' && setup.timeLimitMs !== null && step !== 'entry')
    routes.push({ name: 'WordsRead' });
  if (step === 'results') routes.push({ name: 'DraftResults' });
  return resetStack(routes);
}

export function openSavedRecordStudent(savedRecord: AssessmentInput, isWide: boolean): StackAction {
  const selection: StudentDetailParams = { studentId: savedRecord.studentId, savedRecord };
  return isWide
    ? resetStack([], { screen: 'Students', params: { selection } })
    : resetStack([{ name: 'StudentDetail', params: selection }]);
}
