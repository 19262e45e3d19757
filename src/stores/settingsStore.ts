import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

/** A cache of the settings table. Change a setting with `useUpdateSettings`. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
