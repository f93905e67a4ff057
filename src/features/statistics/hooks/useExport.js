import { useState } from 'react';

import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { fetchExport } from '../../../services/exports';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

/** Downloads and shares a file. It is not a mutation, because that would refetch every query. */
export function useExport(period, onShared) {
  const propertyId = useCurrentProperty().id;
  const { sharing } = useDeviceServices();
  const [pendingKind, setPendingKind] = useState(null);
  const [error, setError] = useState(null);

  async function shareExport(kind, dialect) {
    setPendingKind(kind);
    setError(null);
    try {
      await sharing.shareFile(await fetchExport(propertyId, kind, period, dialect));
      onShared();
    } catch (exportError) {
      setError(exportError);
    }
    setPendingKind(null);
  }

  return { shareExport, pendingKind, error };
}
