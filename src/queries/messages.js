import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { buildPropertyKey } from './keys';
import { usePreviousDataWhileOnline } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import {
  confirmReplyAddress,
  fetchDrafts,
  fetchMessages,
  fetchMessageSettings,
  fetchTemplatePreview,
  fetchTemplates,
  recordOpenedMessage,
  requestReplyAddressCode,
  restoreTemplate,
  sendMail,
  updateAutomaticMail,
  updateTemplate,
} from '../services/messages';
import { usePropertyId } from '../stores/currentPropertyContext';

const SETTINGS_VIEWS = [resources.MESSAGE_SETTINGS, resources.MESSAGE_DRAFTS];

/** It is not kept offline, because a message can hold the guest's secret link. */
export function useMessagesQuery(reservationId, options) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.MESSAGES, reservationId),
    queryFn: () => fetchMessages(reservationId),
    ...options,
  });
}

/** Each component loads its own drafts, so that none starts from an outdated amount. */
export function useDraftsQuery(reservationId, addressee, options) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.MESSAGE_DRAFTS, reservationId, useId()),
    queryFn: () => fetchDrafts(reservationId, addressee),
    gcTime: 0,
    ...options,
  });
}

export function useMessageSettingsQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.MESSAGE_SETTINGS),
    queryFn: () => fetchMessageSettings(propertyId),
  });
}

export function useTemplatesQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.MESSAGE_TEMPLATES),
    queryFn: () => fetchTemplates(propertyId),
  });
}

export function useTemplatePreviewQuery({ language, subject, body }) {
  const request = { propertyId: usePropertyId(), language, subject, body };
  return useQuery({
    queryKey: buildPropertyKey(request.propertyId, resources.TEMPLATE_PREVIEW, request),
    queryFn: () => fetchTemplatePreview(request),
    placeholderData: usePreviousDataWhileOnline(),
    gcTime: 0,
  });
}

export function buildMailSending(reservationId) {
  return buildCreation([resources.MESSAGES, resources.MESSAGE_SETTINGS], (values, key) =>
    sendMail(reservationId, values, key),
  );
}

export function buildOpenedMessageRecord(reservationId) {
  return buildWrite([resources.MESSAGES], (values, key) =>
    recordOpenedMessage(reservationId, values, key),
  );
}

export function buildReplyAddressCodeRequest(propertyId) {
  return buildWrite([resources.MESSAGE_SETTINGS], (values, key) =>
    requestReplyAddressCode({ ...values, propertyId }, key),
  );
}

export function buildReplyAddressConfirmation(propertyId) {
  return buildWrite(SETTINGS_VIEWS, (values, key) =>
    confirmReplyAddress({ ...values, propertyId }, key),
  );
}

/** The write caches its response, so that a switch does not move back until the refetch. */
export function useAutomaticMailUpdate(kind) {
  const propertyId = usePropertyId();
  const queryClient = useQueryClient();
  return {
    ...buildWrite([resources.MESSAGE_SETTINGS], (values, key) =>
      updateAutomaticMail({ ...values, propertyId, kind }, key),
    ),
    onSuccess(settings) {
      queryClient.setQueryData(buildPropertyKey(propertyId, resources.MESSAGE_SETTINGS), settings);
    },
  };
}

export function buildTemplateUpdate(propertyId, { kind, language, version }) {
  return buildWrite([resources.MESSAGE_TEMPLATES], (values, key) =>
    updateTemplate({ ...values, propertyId, kind, language, version }, key),
  );
}

export function buildTemplateRestoration(propertyId, { kind, language }) {
  return buildWrite([resources.MESSAGE_TEMPLATES], (_values, key) =>
    restoreTemplate({ propertyId, kind, language }, key),
  );
}
