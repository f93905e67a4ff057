import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  confirmDiscard,
  Icon,
  ListCard,
  ListRow,
  Sheet,
  showSuccessToast,
  SubmitFooter,
  TextButton,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildCleaningNoteUpdate } from '../../../queries/housekeeping';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { createTextSchema } from '../../../utils/validation';
import { useCleaningActions } from '../hooks/useCleaningActions';
import { describeReadiness, getCurrentUnit } from '../readiness';

const MAX_NOTE_LENGTH = 200;

const noteSchema = z.object({ cleaningNote: createTextSchema(MAX_NOTE_LENGTH) });

/** On a reservation's detail: whether its unit is ready, and its note for cleaners. */
export function StayCleaningCard({ reservation }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isNoteChanged, setIsNoteChanged] = useState(false);
  const { cleaningNote, isActive } = reservation;
  const readiness = describeReadiness(reservation, property);
  if (!cleaningNote && !(isActive && property.showsCleaningStatus)) return null;

  async function requestClose() {
    if (!isNoteChanged || (await confirmDiscard())) setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        {readiness && (
          <ListRow
            leading={<Icon name={readiness.icon} color={readiness.color} />}
            title={readiness.text}
            accessory={
              reservation.unitReadiness === 'dirty' && <MarkCleanButton reservation={reservation} />
            }
          />
        )}
        <ListRow
          leading={<Icon name="note-edit-outline" />}
          title={t('cleaning.note.title')}
          subtitle={cleaningNote || t('cleaning.note.empty')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <Sheet
        isOpen={isSheetOpen}
        onClose={requestClose}
        isCloseGuarded={isNoteChanged}
        title={t('cleaning.note.title')}
      >
        <NoteForm
          reservation={reservation}
          onChange={setIsNoteChanged}
          onSaved={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}

function MarkCleanButton({ reservation }) {
  const { t } = useTranslation();
  const { unitId } = getCurrentUnit(reservation, useToday());
  const actions = useCleaningActions();
  return (
    <TextButton
      label={t('cleaning.markAsClean')}
      isInline
      requiresConnection
      disabled={actions.pendingUnitIds.length > 0}
      onPress={() => actions.markClean({ unitId })}
    />
  );
}

/** `onChange` receives whether the text differs from the stored note. */
function NoteForm({ reservation, onChange, onSaved }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: noteSchema,
    defaultValues: { cleaningNote: reservation.cleaningNote },
    ...buildCleaningNoteUpdate(reservation.id),
    onSuccess() {
      showSuccessToast(t('cleaning.note.saved'));
      onSaved();
    },
  });
  const { isDirty } = form.formState;
  useEffect(() => onChange(isDirty), [isDirty, onChange]);
  return (
    <>
      <TextField
        control={form.control}
        name="cleaningNote"
        label={t('cleaning.note.label')}
        placeholder={t('cleaning.note.examples')}
        hint={t('cleaning.note.hint')}
        multiline
      />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}
