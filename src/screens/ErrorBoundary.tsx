import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollContent, TabScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/StatusViews';
import { pauseSession } from '@/domain/liveSession';
import { updateDraft } from '@/stores/draftStore';
import { useSetupStore } from '@/stores/setupStore';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    updateDraft((draft) => ({ ...draft, session: pauseSession(draft.session, performance.now()) }));
    useSetupStore.setState({ request: null });
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <TabScreen>
        <ScrollContent>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Your saved records are safe. If you were in an assessment, you can continue it from the Assess tab."
          >
            <Button
              title="Reopen ReadTally"
              icon={RotateCw}
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </TabScreen>
    );
  }
}
