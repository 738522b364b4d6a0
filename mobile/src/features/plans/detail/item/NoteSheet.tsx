import { useRef, useState, type ReactNode } from 'react';

import { MAX_NOTE_LENGTH } from '@/shared/api/limits';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

interface NoteFieldProps {
  note: string;
  onChange: (draft: string) => void;
}

// The state lives below the sheet's portal, whose one-render delay would make the input drop keys.
function NoteField({ note, onChange }: NoteFieldProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? note;

  function changeDraft(newDraft: string): void {
    setDraft(newDraft);
    onChange(newDraft);
  }

  return (
    <>
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="Opening hours, what to order, who books…"
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={changeDraft}
      />
      <Text variant="timestamp" className="mb-3 mt-1.5 self-end px-1">
        {`${text.length}/${MAX_NOTE_LENGTH}`}
      </Text>
    </>
  );
}

interface NoteSheetProps {
  placeName: string;
  note: string;
  onSave: (note: string) => void;
  onClose: () => void;
}

/** Edits a note. Every way of closing the sheet saves it, so that typed text is never lost. */
export function NoteSheet({ placeName, note, onSave, onClose }: NoteSheetProps): ReactNode {
  // Until the user types, the field follows `note`, and closing cannot overwrite a friend's edit.
  const draftRef = useRef<string>(null);

  function saveAndClose(): void {
    const text = draftRef.current?.trim() ?? note;
    if (text !== note) onSave(text);
    onClose();
  }

  return (
    <Sheet overline="Note for everyone" title={placeName} onClose={saveAndClose}>
      <NoteField note={note} onChange={(draft) => (draftRef.current = draft)} />
      <Button label="Save note" onPress={saveAndClose} />
    </Sheet>
  );
}
