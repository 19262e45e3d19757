import * as v from 'valibot';

import { gradeSchema, timestampSchema } from './recordSchemas';
import { STUDENT_SORTS } from './studentList';
import { SPEED_UNITS } from './types';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** The settings that a backup file carries to another device. */
export const preferencesSchema = v.object({
  theme: v.picklist(THEME_SETTINGS),
  hapticsOn: v.boolean(),
  primarySpeed: v.picklist(SPEED_UNITS),
  isLiveScoreVisible: v.boolean(),
  studentSort: v.picklist(STUDENT_SORTS),
});

export const settingsSchema = v.object({
  ...preferencesSchema.entries,
  lastUsedGrade: gradeSchema,
  lastBackupAt: v.nullable(timestampSchema),
  backupReminderDismissedAt: v.nullable(timestampSchema),
  isStorageNoticeDismissed: v.boolean(),
  promotionOfferedSchoolYear: v.nullable(v.number()),
  promotedSchoolYear: v.nullable(v.number()),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  hapticsOn: true,
  primarySpeed: 'wpm',
  isLiveScoreVisible: true,
  studentSort: 'firstName',
  lastUsedGrade: 'K',
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  isStorageNoticeDismissed: false,
  promotionOfferedSchoolYear: null,
  promotedSchoolYear: null,
};
