import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Column,
  Divider,
  IconButton,
  IconTile,
  ListRow,
  OfflineNotice,
  Row,
  Sheet,
  showSuccessToast,
  SubmitFooter,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildSeasonCreation, buildSeasonDeletion } from '../../../queries/rates';
import { useToday } from '../../../session/useToday';
import { useIsOffline } from '../../../stores/connectionStore';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { createRequiredTextSchema } from '../../../utils/validation';
import { findRangeError } from '../bulkEditForm';
import { describeRanges } from '../bulkEditMessages';
import { findUpcomingRanges } from '../dateRanges';

/** Lists the saved `seasons`, and saves `ranges` as another. */
export function SeasonSheet({ isOpen, onClose, seasons, ranges, onSelect }) {
  const { t } = useTranslation();
  const canSave = ranges.length > 0 && !findRangeError(ranges);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('seasons.title')}
      subtitle={t('seasons.hint')}
    >
      <OfflineNotice />
      {seasons.length > 0 && (
        <Column>
          {seasons.map((season) => (
            <SeasonRow key={season.id} season={season} onPress={() => onSelect(season)} />
          ))}
        </Column>
      )}
      {canSave && seasons.length > 0 && <Divider />}
      {canSave && <NewSeasonForm ranges={ranges} onSaved={onClose} />}
    </Sheet>
  );
}

function SeasonRow({ season: { id, name, ranges }, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const isOffline = useIsOffline();
  const deletion = useWriteAction({
    ...buildSeasonDeletion(id),
    confirmation: {
      icon: 'trash-can-outline',
      title: t('seasons.deleteQuestion', { name }),
      message: t('seasons.deleteMessage'),
      confirmLabel: t('seasons.deleteConfirm'),
      isDestructive: true,
    },
    successMessage: t('seasons.deleted'),
  });
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          leading={<IconTile icon="bookmark-outline" />}
          title={name}
          subtitle={describeRanges(findUpcomingRanges(ranges, today))}
          trailing={null}
          onPress={onPress}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        size={20}
        label={t('seasons.delete', { name })}
        disabled={isOffline || deletion.isPending}
        onPress={() => deletion.runAction()}
        style={styles.deleteButton}
      />
    </Row>
  );
}

function NewSeasonForm({ ranges, onSaved }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: z
      .object({ name: createRequiredTextSchema() })
      .transform(({ name }) => ({ name, ranges })),
    defaultValues: { name: '' },
    requiresConnection: true,
    ...buildSeasonCreation(usePropertyId()),
    onSuccess() {
      showSuccessToast(t('seasons.saved'));
      onSaved();
    },
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('seasons.name')}
        placeholder={t('seasons.namePlaceholder')}
        hint={describeRanges(ranges)}
        onSubmitEditing={submitForm}
      />
      <SubmitFooter label={t('seasons.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginRight: -8 } });
