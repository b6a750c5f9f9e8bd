import type { NoteParentType } from '@gaugewalk/domain';
import { Chip } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { appendText } from '../../drafts/append-text';

const RESULT_PHRASES = ['Control room informed', 'Rechecked', 'Gauge faulty'];
const FOLLOW_UP_PHRASES = ['Control room informed', 'No change', 'Getting worse', 'Made safe'];

interface QuickPhrasesProps {
  parentType: NoteParentType;
  text: string;
  onChange(text: string): void;
}

/** A phrase that `text` already contains is shown as added, so a repeated tap adds it once. */
export function QuickPhrases({ parentType, text, onChange }: QuickPhrasesProps): ReactNode {
  const phrases = parentType === 'task_result' ? RESULT_PHRASES : FOLLOW_UP_PHRASES;

  function addPhrase(phrase: string): void {
    const nextText = appendText(text, `${phrase}.`);
    if (nextText !== null && !text.includes(phrase)) onChange(nextText);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          isAdded={text.includes(phrase)}
          label={phrase}
          onPress={() => addPhrase(phrase)}
        />
      ))}
    </View>
  );
}
