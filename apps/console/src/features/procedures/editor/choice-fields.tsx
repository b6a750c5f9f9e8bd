import { MAX_LIST_LENGTH } from '@gaugewalk/domain/console/procedure-draft';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '../../../components/button';
import { DraftTextField, FieldGroup } from './draft-fields';

interface ChoiceFieldsProps {
  choices: readonly string[];
  error: string | undefined;
  onAdd: () => void;
  /** `text` is null to remove the choice. */
  onEdit: (index: number, text: string | null) => void;
}

export function ChoiceFields({ choices, error, onAdd, onEdit }: ChoiceFieldsProps): ReactNode {
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addChoice(): void {
    setAddedIndex(choices.length);
    onAdd();
  }

  return (
    <FieldGroup label="Choices" error={error}>
      <div className="grid gap-2 sm:grid-cols-2 xl:grid-cols-3">
        {choices.map((choice, index) => (
          <div key={index} className="flex">
            <DraftTextField
              label={`Choice ${index + 1}`}
              hideLabel
              className="flex-1"
              autoFocus={index === addedIndex}
              value={choice}
              onChange={(text) => onEdit(index, text)}
            />
            <IconButton
              icon={mdiClose}
              label={`Remove choice ${index + 1}`}
              onClick={() => onEdit(index, null)}
            />
          </div>
        ))}
        {choices.length < MAX_LIST_LENGTH && (
          <Button variant="ghost" icon={mdiPlus} className="justify-self-start" onClick={addChoice}>
            Add choice
          </Button>
        )}
      </div>
    </FieldGroup>
  );
}
