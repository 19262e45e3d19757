import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card, CardList } from '@/components/ui/Card';
import { DefinitionList, type Definition } from '@/components/ui/DefinitionList';
import { SectionHeader, StackHeader } from '@/components/ui/Headers';
import { LevelThresholds } from '@/components/ui/LevelThresholds';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { NORMS_CITATION } from '@/domain/fluencyNorms';
import type { RootScreenProps } from '@/navigation/routes';

const GUIDE_SECTIONS: { title: string; entries: Definition[] }[] = [
  {
    title: 'Counts as an error',
    entries: [
      { term: 'Substitution', description: 'Reads a different word, such as “house” for “horse”.' },
      { term: 'Omission', description: 'Skips a word. Each skipped word is one error.' },
      {
        term: 'Insertion',
        description:
          "Adds a word that isn't in the text. In a one-minute check, don't count insertions.",
      },
      { term: 'Told word', description: 'Gets stuck, and you say the word.' },
    ],
  },
  {
    title: 'Not an error',
    entries: [
      { term: 'Self-correction', description: 'Fixes a mistake without help. Tap the right side.' },
      { term: 'Repetition', description: "Reads a word or phrase again. Don't tap." },
      {
        term: 'Accent or dialect',
        description: "Says the right word in their own way of speaking. Don't tap.",
      },
    ],
  },
  {
    title: 'While the child reads',
    entries: [
      {
        term: 'Tap left or right',
        description: 'Left is an error, with one pulse. Right is a self-correction, with two.',
      },
      { term: 'Two-finger tap', description: 'Undoes the last mark, with a heavy pulse.' },
      {
        term: 'Touch and hold',
        description: 'Pauses the timer. Only the Resume button starts it again.',
      },
      {
        term: 'The child fixes a word you already marked',
        description: 'Undo the error, then tap right for a self-correction.',
      },
    ],
  },
  {
    title: 'Formulas',
    entries: [
      { term: 'Accuracy', description: '(words read − errors) ÷ words read × 100' },
      { term: 'Error rate', description: '1 to (words read ÷ errors)' },
      {
        term: 'Self-correction rate',
        description: '1 to ((errors + self-corrections) ÷ self-corrections)',
      },
      { term: 'WPM and WPS', description: 'Words read ÷ minutes, and words read ÷ seconds' },
      { term: 'WCPM', description: '(words read − errors) ÷ minutes' },
      {
        term: 'Percentiles',
        description: `For a first reading of a grade-level passage in grades 1 to 5. Source: ${NORMS_CITATION}`,
      },
    ],
  },
];

export function ScoringGuideScreen({ navigation }: RootScreenProps<'ScoringGuide'>): ReactElement {
  return (
    <StackScreen header={<StackHeader title="Scoring Guide" />}>
      <ScrollContent>
        <CardList>
          <ActionRow
            title="Practice pad"
            subtitle="Try the gestures. Nothing is saved."
            icon={Hand}
            onPress={() => navigation.navigate('PracticeSession')}
          />
        </CardList>
        {GUIDE_SECTIONS.map(({ title, entries }) => (
          <Card key={title}>
            <SectionHeader title={title} />
            <DefinitionList entries={entries} />
          </Card>
        ))}
        <Card>
          <SectionHeader title="Reading levels" />
          <LevelThresholds />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
