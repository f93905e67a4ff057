import { useMutationForm } from '../../../hooks/useMutationForm';
import { createChannel, updateChannel } from '../../../services/channels';
import { formatAmountText } from '../../../utils/amounts';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { channelSchema } from '../channelSchema';

/** Edits `channel`, or adds a channel if it is undefined. */
export function useChannelForm(channel) {
  const propertyId = useCurrentProperty().id;
  return useMutationForm({
    schema: channelSchema,
    defaultValues: {
      name: channel?.name ?? '',
      commissionPct: channel ? formatAmountText(String(Number(channel.commissionPct))) : '',
      ...(channel && { applyToReservations: false }),
    },
    mutationFn: (values, idempotencyKey) =>
      channel
        ? updateChannel(channel.id, values)
        : createChannel({ propertyId, ...values }, idempotencyKey),
  });
}
