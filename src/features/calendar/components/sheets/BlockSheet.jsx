import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockRow } from './BlockRow';
import { Button, Column, Sheet, Text } from '../../../../components';
import { useWriteAction } from '../../../../hooks/useWriteAction';
import { buildBlockDeletion } from '../../../../queries/blocks';
import { useHasPermission } from '../../../../session/currentProperty';
import { ChannelBlockActions } from '../../../feeds/components/ChannelBlockActions';

/** Shows `initialBlock` as `unit` has it now, and closes once it is gone. An owner can change it. */
export function BlockSheet({ unit, initialBlock, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageBlocks = useHasPermission('manage_blocks');
  const currentBlock = unit.blocks.find(({ id }) => id === initialBlock.id);
  const block = currentBlock ?? initialBlock;
  const deletion = useWriteAction({
    ...buildBlockDeletion(block.id),
    confirmation: {
      icon: 'trash-can-outline',
      title: t('blocks.removeTitle'),
      message: t('blocks.removeMessage'),
      confirmLabel: t('blocks.removeConfirm'),
      isDestructive: true,
    },
    successMessage: t('blocks.removed'),
    onSuccess: onClose,
  });

  useEffect(() => {
    if (isOpen && !currentBlock) onClose();
  }, [isOpen, currentBlock, onClose]);

  function editBlock() {
    const { id: blockId, unitId, from, to, reason, note } = block;
    onClose();
    navigation.navigate('BlockForm', {
      blockId,
      unitId,
      unitName: unit.name,
      from,
      to,
      reason,
      note,
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('blocks.blocked')} subtitle={unit.name}>
      <BlockRow block={block} />
      {block.note !== '' && <Text color="textSecondary">{block.note}</Text>}
      {block.channelName && <ChannelBlockActions block={block} onConverted={onClose} />}
      {canManageBlocks && !block.channelName && (
        <Column gap="sm">
          <Button
            icon="pencil-outline"
            label={t('blocks.edit')}
            variant="tinted"
            requiresConnection
            onPress={editBlock}
          />
          <Button
            icon="trash-can-outline"
            label={t('blocks.remove')}
            variant="dangerTinted"
            requiresConnection
            isLoading={deletion.isPending}
            onPress={() => deletion.runAction()}
          />
        </Column>
      )}
    </Sheet>
  );
}
