import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  IconTile,
  ListRow,
  OptionSheet,
  PickerButton,
  showToastForError,
  Switch,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { useAutomaticMailUpdate } from '../../../queries/messages';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';
import { TEMPLATE_ICONS } from '../messageKinds';

const DAY_COUNTS_BY_KIND = { arrival: [1, 2, 3, 5, 7, 10, 14, 21, 30], thanks: [1, 2, 3, 5, 7] };

/** A switch and its timing, which the server stores. It moves at once, and back if saving fails. */
export function AutomaticMailRow({ automaticMail, canEnable }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind } = automaticMail;
  const update = useWrite({ ...useAutomaticMailUpdate(kind), onError: showToastForError });
  const { isEnabled, dayCount } = { ...automaticMail, ...(update.isPending && update.variables) };
  const isDisabled = isOffline || !(canEnable || isEnabled);
  const title = t(`messages.kinds.${kind}`);
  const describeTiming = (count) => t(`messages.automatic.timings.${kind}`, { count });

  function saveChange(change) {
    if (!update.isPending) update.mutate(change);
  }

  return (
    <Column>
      <ListRow
        leading={<IconTile icon={TEMPLATE_ICONS[kind]} tint={isEnabled ? 'green' : 'grey'} />}
        title={title}
        subtitle={t(`messages.automatic.hints.${kind}`)}
        trailing={
          <Switch
            label={t('messages.automatic.switchLabel', { kind: title })}
            value={isEnabled}
            disabled={isDisabled}
            onValueChange={(value) => saveChange({ isEnabled: value })}
          />
        }
      />
      {isEnabled && DAY_COUNTS_BY_KIND[kind] && (
        <>
          <PickerButton
            label={t('messages.automatic.timing')}
            icon="clock-outline"
            text={describeTiming(dayCount)}
            disabled={isDisabled}
            onPress={() => setIsSheetOpen(true)}
            style={styles.timing}
          />
          <OptionSheet
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            title={t('messages.automatic.timing')}
            subtitle={title}
            options={DAY_COUNTS_BY_KIND[kind].map((value) => ({
              value,
              label: describeTiming(value),
            }))}
            value={dayCount}
            onChange={(value) => saveChange({ dayCount: value })}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ timing: { marginBottom: spacing.lg } });
