import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../../components';
import { useHasPermission } from '../../../../session/currentProperty';

export function NoReservationsState({ segment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canImportReservations = useHasPermission('import_reservations');
  if (!['upcoming', 'all'].includes(segment)) {
    return (
      <EmptyState
        icon="check"
        title={t(`reservations.emptySegments.${segment}.title`)}
        message={t(`reservations.emptySegments.${segment}.message`)}
      />
    );
  }
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('reservations.emptyTitle', { context: segment })}
      message={t('reservations.emptyMessage')}
    >
      <Button
        icon="plus"
        label={t('reservations.addFirst')}
        requiresConnection
        onPress={() => navigation.navigate('NewReservation')}
      />
      {canImportReservations && (
        <Button
          icon="file-import-outline"
          label={t('imports.fromFile')}
          variant="tinted"
          requiresConnection
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}

export function NoMatchesState({ hasFilters, onClearFilters }) {
  const { t } = useTranslation();
  if (!hasFilters) {
    return (
      <EmptyState
        icon="magnify"
        tint="grey"
        title={t('common.noMatches')}
        message={t('reservations.noMatchesMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-off-outline"
      tint="grey"
      title={t('reservations.noFilterMatchesTitle')}
      message={t('reservations.noFilterMatchesMessage')}
    >
      <Button label={t('reservations.filters.clear')} variant="tinted" onPress={onClearFilters} />
    </EmptyState>
  );
}
