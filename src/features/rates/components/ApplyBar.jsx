import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, ErrorNotice, Icon, Row, Text } from '../../../components';
import { findSelectionError, hasChanges } from '../bulkEditForm';
import { useBulkEditPreview } from '../hooks/useBulkEditPreview';

/** The live preview of the selection, beside the Apply button. */
export function ApplyBar({ control, mutation, onApply }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const { preview, isError, isStale } = useBulkEditPreview(values);
  const selectionError = findSelectionError(values);

  function describeSelection() {
    if (selectionError) return t(`bulkEdit.selectionErrors.${selectionError}`);
    if (!preview) return isError ? t('bulkEdit.previewError') : t('bulkEdit.previewLoading');
    const units = t('bulkEdit.unitCount', { count: preview.unitCount });
    return `${units} × ${t('common.dayCount', { count: preview.dayCount })}`;
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      {preview?.bookedUnitDayCount > 0 && (
        <Warning text={t('bulkEdit.bookedWarning', { count: preview.bookedUnitDayCount })} />
      )}
      {preview?.failedUnitDayCount > 0 && (
        <Warning text={t('bulkEdit.failureWarning', { count: preview.failedUnitDayCount })} />
      )}
      <Row gap="md">
        <Column accessible aria-live="polite" isFlexible>
          <Text
            variant="figure"
            color={preview && !isStale ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {preview ? t('bulkEdit.unitDayCount', { count: preview.unitDayCount }) : '–'}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeSelection()}
          </Text>
        </Column>
        <Button
          label={t('bulkEdit.apply')}
          requiresConnection
          disabled={selectionError !== null || !hasChanges(values) || preview?.dayCount === 0}
          isLoading={mutation.isPending}
          onPress={onApply}
          style={styles.applyButton}
        />
      </Row>
    </>
  );
}

// Smaller than a Notice, because the bar stays on screen above the keyboard.
function Warning({ text }) {
  return (
    <Row role="status" aria-live="polite">
      <Icon name="alert-outline" size={16} color="warning" />
      <Text variant="caption" color="warning">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ applyButton: { minWidth: '38%' } });
