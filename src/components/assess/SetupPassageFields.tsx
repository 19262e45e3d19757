import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { TimeLimitControl } from '@/components/ui/choiceControls';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Field } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import {
  formatCount,
  formatInteger,
  formatPassageTitle,
  formatTextLevel,
  joinDetails,
} from '@/domain/formatting';
import { getPassageFormValues, type SetupFormValues } from '@/domain/formSchemas';
import type { Passage } from '@/domain/types';

interface SetupPassageFieldsProps {
  recentPassages: Passage[];
  /** The passage that the fields describe, or null while they are invalid. */
  passage: Passage | null;
}

export function SetupPassageFields({
  recentPassages,
  passage,
}: SetupPassageFieldsProps): ReactElement {
  const { reset } = useFormContext<SetupFormValues>();
  const timeLimit = useController<SetupFormValues, 'timeLimitMs'>({ name: 'timeLimitMs' }).field;

  function renderChip(recent: Passage): ReactElement {
    const title = formatPassageTitle(recent.passageTitle);
    const label = joinDetails(
      title,
      formatTextLevel(recent.textLevel),
      formatCount(recent.wordCount, 'word'),
    );
    return (
      <Chip
        key={label}
        isInline
        title={title}
        detail={joinDetails(recent.textLevel, formatInteger(recent.wordCount))}
        label={label}
        isSelected={
          recent.passageTitle === passage?.passageTitle &&
          recent.textLevel === passage.textLevel &&
          recent.wordCount === passage.wordCount
        }
        onPress={() => reset((values) => ({ ...values, ...getPassageFormValues(recent) }))}
      />
    );
  }

  return (
    <>
      {recentPassages.length > 0 && (
        <Field label="Recent passages">
          <ChipRow>{recentPassages.map(renderChip)}</ChipRow>
        </Field>
      )}
      <FormInput<SetupFormValues>
        name="passageTitle"
        label="Passage title (optional)"
        autoCapitalize="words"
        nextName="textLevel"
      />
      <EqualColumns>
        <FormInput<SetupFormValues>
          name="textLevel"
          label="Text level (optional)"
          placeholder="J or 18"
          autoCapitalize="characters"
          autoCorrect={false}
          nextName="wordCount"
        />
        <FormInput<SetupFormValues> isNumeric name="wordCount" label="Total words" />
      </EqualColumns>
      <TimeLimitControl value={timeLimit.value} onChange={timeLimit.onChange} />
    </>
  );
}
