import { parseIntegerText } from './formSchemas';
import { MAX_DURATION_MS, MIN_DURATION_MS, ONE_MINUTE_MS } from './limits';

export type DurationFormat = 'minutesSeconds' | 'secondsOnly';

export interface DurationInput {
  format: DurationFormat;
  minutes: string;
  seconds: string;
}

export type DurationParseResult =
  | { isValid: true; durationMs: number | null }
  | { isValid: false; field: 'minutes' | 'seconds'; message: string };

const RANGE_MESSAGE = 'Enter a time from 1 second to 60 minutes, or leave it blank.';

export function createDurationInput(
  durationMs: number | null,
  format: DurationFormat,
): DurationInput {
  if (durationMs === null) return { format, minutes: '', seconds: '' };
  const totalSeconds = Math.floor(durationMs / 1000);
  if (format === 'secondsOnly') return { format, minutes: '', seconds: String(totalSeconds) };
  return {
    format,
    minutes: String(Math.floor(totalSeconds / 60)),
    seconds: String(totalSeconds % 60),
  };
}

export function parseDurationInput(input: DurationInput): DurationParseResult {
  const hasMinutes = input.format === 'minutesSeconds';
  const minutesText = hasMinutes ? input.minutes.trim() : '';
  const secondsText = input.seconds.trim();
  if (minutesText === '' && secondsText === '') return { isValid: true, durationMs: null };

  const minutes = parseIntegerText(minutesText || '0');
  const seconds = parseIntegerText(secondsText || '0');
  if (Number.isNaN(minutes) || minutes > 60) {
    return { isValid: false, field: 'minutes', message: 'Enter whole minutes from 0 to 60.' };
  }
  if (hasMinutes && (Number.isNaN(seconds) || seconds > 59)) {
    return { isValid: false, field: 'seconds', message: 'Enter whole seconds from 0 to 59.' };
  }
  if (Number.isNaN(seconds)) {
    return { isValid: false, field: 'seconds', message: 'Enter whole seconds from 1 to 3,600.' };
  }
  const durationMs = minutes * ONE_MINUTE_MS + seconds * 1000;
  if (durationMs < MIN_DURATION_MS || durationMs > MAX_DURATION_MS) {
    return { isValid: false, field: 'seconds', message: RANGE_MESSAGE };
  }
  return { isValid: true, durationMs };
}

/** Converts a valid `input` to `format`, and keeps the text of an invalid one. */
export function convertDurationInput(input: DurationInput, format: DurationFormat): DurationInput {
  const result = parseDurationInput(input);
  return result.isValid ? createDurationInput(result.durationMs, format) : { ...input, format };
}
