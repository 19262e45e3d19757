import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/context/servicesContext';
import type { ProgressListener } from '@/domain/progress';
import { showErrorToast } from '@/stores/toastStore';

import { useTask, type TaskState } from './useTask';

export interface FileShare extends TaskState {
  /** Attach it to the button, so that the share popover points at the button on iPad. */
  anchorRef: RefObject<View | null>;
  /** Calls `createFile`, which resolves to a file URI, then opens the share sheet. */
  share(
    createFile: (onProgress: ProgressListener) => Promise<string>,
    onShareError?: () => void,
  ): void;
}

export function useFileShare(
  failureSummary: string,
  onError?: (message: string) => void,
): FileShare {
  const { files } = useServices();
  const { run, ...taskState } = useTask(failureSummary, onError);
  const anchorRef = useRef<View>(null);

  return {
    ...taskState,
    anchorRef,
    share: (createFile, onShareError) =>
      run(async (onProgress) => {
        const uri = await createFile(onProgress);
        const bounds = anchorRef.current?.getBoundingClientRect();
        const anchor = bounds && {
          x: bounds.x,
          y: bounds.y,
          width: bounds.width,
          height: bounds.height,
        };
        // Not awaited: the promise can stay pending forever, which would keep the button disabled.
        files.shareFile(uri, anchor).catch(() => {
          showErrorToast("The share sheet couldn't be opened. Please try again.");
          onShareError?.();
        });
      }),
  };
}
