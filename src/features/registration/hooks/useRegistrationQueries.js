import { useQuery } from '@tanstack/react-query';

import {
  fetchMonthlyReport,
  fetchRegistrationSettings,
  fetchRetentionStatus,
} from '../../../services/registration';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function buildSettingsQueryKey(propertyId) {
  return ['property', propertyId, 'registrationSettings'];
}

export function useRegistrationSettingsQuery() {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: buildSettingsQueryKey(propertyId),
    queryFn: () => fetchRegistrationSettings(propertyId),
  });
}

export function useMonthlyReportQuery(month) {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: ['property', propertyId, 'monthlyReport', month],
    queryFn: () => fetchMonthlyReport(propertyId, month),
  });
}

export function useRetentionQuery() {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: ['property', propertyId, 'retention'],
    queryFn: () => fetchRetentionStatus(propertyId),
  });
}
