import type { HapticPattern } from '@/services/services';

export type StorageFault = 'open' | 'newerSchema' | 'read' | 'slowRead' | 'write';

/** What browser tests and screenshot scripts can observe and change in the preview. */
export interface PreviewControls {
  fault: StorageFault | null;
  playedHaptics: HapticPattern[];
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export const urlParameters = new URLSearchParams(location.search);

export const previewControls: PreviewControls = {
  fault: urlParameters.get('fault') as StorageFault | null,
  playedHaptics: [],
};

window.previewControls = previewControls;
