import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { i18n } from '../../../i18n';
import { buildNotificationRead } from '../../../queries/notifications';
import { usePropertiesQuery } from '../../../queries/properties';
import { useCurrentProperty } from '../../../session/currentProperty';
import { selectProperty } from '../../../stores/preferencesStore';
import { getErrorMessage } from '../../../utils/errorMessages';
import { getNotificationTarget } from '../notificationTargets';
import { clearOpenedNotification, useOpenedNotificationStore } from '../openedNotificationStore';

const PROPERTY_INDEPENDENT_ROUTES = ['Tabs', 'Inbox'];

/** Opens the tapped notification's screen, after switching to its property if that is needed. */
export function NotificationOpener() {
  const navigation = useNavigation();
  const notification = useOpenedNotificationStore((state) => state.notification);
  const property = useCurrentProperty();
  const { data: properties, refetch: refetchProperties } = usePropertiesQuery();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const readMutation = useWrite(buildNotificationRead());
  const canSwitchProperty = useNavigationState((state) =>
    state.routes.every(({ name }) => PROPERTY_INDEPENDENT_ROUTES.includes(name)),
  );
  const isTargetProperty = ({ id }) => id === notification?.propertyId;
  const isMember = properties.some(isTargetProperty);

  /** The cached list lacks a property that the user has joined on another phone since. */
  async function recheckMembership() {
    const { data, error } = await refetchProperties();
    if (data.some(isTargetProperty)) return;
    clearOpenedNotification();
    const name = notification.propertyName;
    showErrorToast(error ? getErrorMessage(error) : i18n.t('offline.accessRemoved', { name }));
  }

  function openTarget() {
    clearOpenedNotification();
    if (!notification.read) readMutation.mutate(notification.id);
    const { routeNames } = navigation.getState();
    navigation.navigate(...getNotificationTarget(notification, { property, routeNames }));
  }

  /** They show the current property. If the user keeps editing a form, the tap is dropped. */
  function closeScreensAboveTabs() {
    function onKeepEditing() {
      // A newer tap also closes the dialog, and must not be dropped.
      const isLatestTap = useOpenedNotificationStore.getState().notification === notification;
      if (isLatestTap) clearOpenedNotification();
    }
    navigation.dispatch({ ...StackActions.popToTop(), payload: { onKeepEditing } });
  }

  const runNextStep = useEffectEvent(() => {
    const { propertyId = property.id } = notification;
    dismissSheets();
    if (propertyId === property.id) {
      openTarget();
    } else if (!isMember) {
      recheckMembership();
    } else if (canSwitchProperty) {
      selectProperty(propertyId);
    } else {
      closeScreensAboveTabs();
    }
  });

  useEffect(() => {
    if (!notification) return undefined;
    // A navigator that is mounting stores its initial state after this effect, undoing a navigation.
    const timeout = setTimeout(() => runNextStep());
    return () => clearTimeout(timeout);
  }, [notification, property.id, isMember, canSwitchProperty]);

  return null;
}
