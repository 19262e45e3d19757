import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormInput } from '@/components/ui/FormInput';
import { StackHeader } from '@/components/ui/Headers';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { completeSession, type Draft } from '@/domain/draft';
import { formatCount, formatDuration } from '@/domain/formatting';
import { createWordsReadFormSchema } from '@/domain/formSchemas';
import { countMarks } from '@/domain/liveSession';
import { useDraftStep } from '@/hooks/useDraftStep';
import type { RootScreenProps } from '@/navigation/routes';
import { updateDraft } from '@/stores/draftStore';

function WordsReadForm({ draft, onComplete }: { draft: Draft; onComplete(): void }): ReactElement {
  const { session } = draft;
  const errorCount = countMarks(session, 'error');
  const hasReachedLimit = session.status === 'finished';
  const initialWordsRead = draft.result?.totalWords ?? (hasReachedLimit ? '' : session.wordCount);
  const form = useForm({
    resolver: valibotResolver(createWordsReadFormSchema(errorCount, session.wordCount)),
    defaultValues: { wordsRead: String(initialWordsRead) },
  });
  const passageLength = formatCount(session.wordCount, 'word');

  function completeWith(wordsRead: number): void {
    Keyboard.dismiss();
    updateDraft((current) => completeSession(current, wordsRead));
    onComplete();
  }

  function submit(): void {
    void form.handleSubmit(({ wordsRead }) => completeWith(wordsRead))();
  }

  return (
    <StackScreen
      header={<StackHeader title="One-Minute Check" />}
      actions={<Button title="See Results" onPress={submit} />}
    >
      <ScrollContent>
        <Card>
          <AppText role="heading" variant="title">
            How many words were read?
          </AppText>
          <AppText color="textSecondary">
            {hasReachedLimit
              ? 'Count up to the last word read when time ran out, including words read incorrectly.'
              : `The reading took ${formatDuration(session.elapsedMs)}, and speed is scored on that time.`}
          </AppText>
          <FormProvider {...form}>
            <FormInput
              isNumeric
              autoFocus={hasReachedLimit}
              name="wordsRead"
              label="Words read"
              hint={`The passage has ${passageLength}. You marked ${formatCount(errorCount, 'error')}.`}
              onSubmitEditing={submit}
            />
          </FormProvider>
          {hasReachedLimit && (
            <Button
              isCompact
              variant="secondary"
              title={`Read all ${passageLength}`}
              onPress={() => completeWith(session.wordCount)}
            />
          )}
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

export function WordsReadScreen({ navigation }: RootScreenProps<'WordsRead'>): ReactElement | null {
  const draft = useDraftStep('wordsRead');
  return (
    draft && <WordsReadForm draft={draft} onComplete={() => navigation.navigate('DraftResults')} />
  );
}
