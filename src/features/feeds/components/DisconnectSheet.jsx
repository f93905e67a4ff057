import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, RadioCards, Sheet, Text } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildFeedDeletion } from '../../../queries/feeds';

export function DisconnectSheet({ feed, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removeStays, setRemoveStays] = useState(false);
  const { unitName, channelName, untouchedStayCount, doubleBookingCount } = feed;
  const disconnection = useWriteAction({
    ...buildFeedDeletion(feed.id),
    successMessage: t('feeds.disconnect.done'),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });
  const removalEffects = [
    untouchedStayCount > 0 && t('feeds.disconnect.removedStays', { count: untouchedStayCount }),
    doubleBookingCount > 0 &&
      t('feeds.disconnect.removedDoubleBookings', { count: doubleBookingCount }),
  ].filter(Boolean);

  function closeSheet() {
    setRemoveStays(false);
    onClose();
  }

  function openDoubleBookings() {
    closeSheet();
    navigation.navigate('DoubleBookings');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('feeds.disconnect.title', { unitName, channelName })}
    >
      <Text variant="secondary" color="textSecondary">
        {t('feeds.disconnect.message', { channelName })}
      </Text>
      {removalEffects.length > 0 && (
        <RadioCards
          label={t('feeds.disconnect.choice')}
          value={removeStays}
          onChange={setRemoveStays}
          options={[
            {
              value: false,
              label: t('feeds.disconnect.keep'),
              description: t('feeds.disconnect.keepHint'),
            },
            {
              value: true,
              label: t('feeds.disconnect.remove'),
              description: removalEffects.join(' '),
            },
          ]}
        />
      )}
      {doubleBookingCount > 0 && !removeStays ? (
        <>
          <Notice
            tint="amber"
            message={t('feeds.disconnect.unresolved', { count: doubleBookingCount })}
          />
          <Button label={t('feeds.disconnect.openDoubleBookings')} onPress={openDoubleBookings} />
        </>
      ) : (
        <Button
          label={removeStays ? t('feeds.disconnect.removeAction') : t('feeds.disconnect.action')}
          variant="danger"
          requiresConnection
          isLoading={disconnection.isPending}
          onPress={() => disconnection.runAction({ removeStays })}
        />
      )}
    </Sheet>
  );
}
