import type { ComponentProps, ReactElement } from 'react';

import { StackHeader } from './Headers';
import { ScrollContent, StackScreen } from './Screen';
import { PendingState } from './StatusViews';

/** A pushed screen whose data is loading or could not be read. */
export function PendingScreen({
  title,
  ...props
}: { title: string } & ComponentProps<typeof PendingState>): ReactElement {
  return (
    <StackScreen header={<StackHeader title={title} />}>
      <ScrollContent>
        <PendingState {...props} />
      </ScrollContent>
    </StackScreen>
  );
}
