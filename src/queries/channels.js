import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import { createChannel, deleteChannel, fetchChannels, updateChannel } from '../services/channels';
import { usePropertyId } from '../stores/currentPropertyContext';

const CHANNEL_VIEWS = [resources.CHANNELS, resources.FEEDS, ...resources.RESERVATION_VIEWS];

export function buildChannelsQuery(propertyId) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.CHANNELS),
    queryFn: () => fetchChannels(propertyId),
    ...PERSISTED_QUERY,
  };
}

export function useChannelsQuery(options) {
  return useQuery({ ...buildChannelsQuery(usePropertyId()), ...options });
}

export function buildChannelCreation(propertyId) {
  return buildCreation([resources.CHANNELS], (values, key) =>
    createChannel({ propertyId, ...values }, key),
  );
}

export function buildChannelUpdate(channelId) {
  return buildEdit(CHANNEL_VIEWS, (values, key) => updateChannel(channelId, values, key));
}

export function buildChannelDeletion(channelId) {
  return buildWrite(CHANNEL_VIEWS, (_, key) => deleteChannel(channelId, key));
}
