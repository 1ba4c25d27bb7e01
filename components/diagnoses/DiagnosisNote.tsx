import { Chip, ChipGroup } from '@components/ui/Chip';
import { TextField } from '@components/ui/TextField';
import { useRuntime } from '@context/RuntimeContext';
import { MAX_NOTE_LENGTH } from '@contracts/diagnose';
import { useDiagnosisState } from '@hooks/useDiagnosisState';
import { hasPhrase, togglePhrase } from '@lib/domain/notePhrases';
import { diagnosisNoteField } from '@lib/forms/diagnosisForm';
import { setDiagnosisNote } from '@stores/diagnosisActions';

// Things that matter to a diagnosis and that a photo cannot show.
const PHRASES = ['Light is flashing', 'Burning smell', 'New noise'];

export function DiagnosisNote() {
  const runtime = useRuntime();
  const note = useDiagnosisState((state) => state.note);
  return (
    <>
      <TextField
        label="Note (optional)"
        placeholder="When did it start?"
        returnKeyType="done"
        characterLimit={MAX_NOTE_LENGTH}
        value={note}
        error={diagnosisNoteField.safeParse(note).error?.issues[0]?.message}
        onChangeText={(text) => setDiagnosisNote(runtime, text)}
      />
      <ChipGroup>
        {PHRASES.map((phrase) => (
          <Chip
            key={phrase}
            label={phrase}
            isSelected={hasPhrase(note, phrase)}
            onPress={() => setDiagnosisNote(runtime, togglePhrase(note, phrase))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
