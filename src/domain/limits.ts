export const MAX_NAME_LENGTH = 60;
export const MAX_GROUP_NAME_LENGTH = 30;
export const MAX_STUDENT_NOTES_LENGTH = 500;
export const MAX_PASSAGE_TITLE_LENGTH = 100;
export const MAX_TEXT_LEVEL_LENGTH = 20;
export const MAX_ASSESSMENT_NOTES_LENGTH = 1000;

export const MAX_TOTAL_WORDS = 5000;
export const MAX_SELF_CORRECTIONS = 9999;

export const ONE_MINUTE_MS = 60_000;
export const MIN_DURATION_MS = 1000;
export const MAX_DURATION_MS = 60 * ONE_MINUTE_MS;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
