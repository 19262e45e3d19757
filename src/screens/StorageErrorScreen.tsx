import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollContent, TabScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/StatusViews';
import { NewerSchemaError } from '@/database/migrations';
import { getErrorMessage } from '@/domain/userFacingError';

export function StorageErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const isNewerSchema = error instanceof NewerSchemaError;
  const message = isNewerSchema
    ? 'Your records were saved by a newer version of ReadTally. They are unchanged. Update the app to open them.'
    : `${getErrorMessage(error, 'Nothing was changed or deleted.')} If this keeps happening, restart your device. Deleting the app would delete your records.`;
  return (
    <TabScreen>
      <ScrollContent>
        <EmptyState
          icon={DatabaseZap}
          title={isNewerSchema ? 'Update ReadTally' : "Couldn't open your records"}
          message={message}
        >
          {!isNewerSchema && <Button title="Retry" icon={RotateCw} onPress={onRetry} />}
        </EmptyState>
      </ScrollContent>
    </TabScreen>
  );
}
