import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '@/context/servicesContext';
import type { ConfirmOptions } from '@/services/services';

import { useGoBack } from './useGoBack';

export const DISCARD_ASSESSMENT_CONFIRMATION: ConfirmOptions = {
  title: 'Discard this assessment?',
  message: "Its counts and time haven't been saved, and can't be brought back.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep It',
  isDestructive: true,
};

export const DISCARD_CHANGES_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep Editing',
  isDestructive: true,
};

/**
 * Asks before the user leaves the screen while `hasUnsavedWork`. A stack reset, which only the
 * app dispatches, passes without a question. Returns a function that goes back without one.
 */
export function useLeaveGuard(
  hasUnsavedWork: boolean,
  confirmation: ConfirmOptions = DISCARD_CHANGES_CONFIRMATION,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const { confirm } = useServices();
  const goBack = useGoBack();
  const isBypassedRef = useRef(false);
  const isAskingRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isBypassedRef.current || action.type === 'RESET') {
      navigation.dispatch(action);
      return;
    }
    if (isAskingRef.current) return;
    isAskingRef.current = true;
    void confirm(confirmation).then((isConfirmed) => {
      isAskingRef.current = false;
      if (!isConfirmed) return;
      navigation.dispatch(action);
      onDiscard?.();
    });
  });

  return () => {
    isBypassedRef.current = true;
    goBack();
  };
}
