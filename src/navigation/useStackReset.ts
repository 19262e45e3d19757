import {
  NavigationContainerRefContext,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { use } from 'react';

import type { Draft } from '@/domain/draft';
import type { AssessmentInput } from '@/domain/types';

import type { RootParamList, StudentDetailParams } from './routes';

type StackRoute = { name: keyof RootParamList; params?: object };

/** Each function replaces every screen above the tabs, which stay mounted. */
export interface StackReset {
  returnToTabs(): void;
  /** Opens the draft at its step, with the earlier steps under it. */
  openDraft(draft: Draft): void;
  openSavedRecordStudent(savedRecord: AssessmentInput, isWide: boolean): void;
}

export function useStackReset(): StackReset {
  const container = use(NavigationContainerRefContext);

  function resetStack(stackRoutes: StackRoute[], tabsParams?: RootParamList['Tabs']): void {
    const tabsRoute = { ...container?.getRootState()?.routes[0], params: tabsParams };
    const routes = [tabsRoute, ...stackRoutes] as PartialState<NavigationState>['routes'];
    container?.resetRoot({ index: stackRoutes.length, routes });
  }

  return {
    returnToTabs: () => resetStack([]),

    openDraft({ setup, step }) {
      const routes: StackRoute[] = [
        { name: setup.mode === 'live' ? 'LiveSession' : 'ManualEntry' },
      ];
      const hasWordsReadStep = setup.mode === 'live' && setup.timeLimitMs !== null;
      if (hasWordsReadStep && step !== 'entry') routes.push({ name: 'WordsRead' });
      if (step === 'results') routes.push({ name: 'DraftResults' });
      resetStack(routes);
    },

    openSavedRecordStudent(savedRecord, isWide) {
      const selection: StudentDetailParams = { studentId: savedRecord.studentId, savedRecord };
      if (isWide) resetStack([], { screen: 'Students', params: { selection } });
      else resetStack([{ name: 'StudentDetail', params: selection }]);
    },
  };
}
