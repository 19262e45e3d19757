import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import type { Draft } from '@/domain/draft';
import { formatCount, formatDuration, joinDetails } from '@/domain/formatting';
import { countMarks } from '@/domain/liveSession';
import { formatCounts } from '@/domain/recordText';

interface DraftNoticeProps {
  draft: Draft;
  studentName: string;
  onContinue(): void;
  onDiscard(): void;
}

function describeDraft({ setup, step, session, result }: Draft): string {
  if (result !== null && (step === 'results' || setup.mode === 'manual'))
    return formatCounts(result);
  return joinDetails(
    `Paused at ${formatDuration(session.elapsedMs)}`,
    formatCount(countMarks(session, 'error'), 'error'),
    formatCount(countMarks(session, 'sc'), 'self-correction'),
  );
}

export function DraftNotice({
  draft,
  studentName,
  onContinue,
  onDiscard,
}: DraftNoticeProps): ReactElement {
  return (
    <Notice
      icon={CirclePause}
      tone="warning"
      title={`Unfinished: ${studentName}`}
      message={describeDraft(draft)}
    >
      <TextButton
        title="Continue"
        label="Continue the unfinished assessment"
        onPress={onContinue}
      />
      <TextButton
        title="Discard"
        label="Discard the unfinished assessment"
        color="textSecondary"
        onPress={onDiscard}
      />
    </Notice>
  );
}
