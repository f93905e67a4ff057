import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildCreation } from './writes';
import { fetchImportProgress, importFile } from '../services/imports';
import { usePropertyId } from '../stores/currentPropertyContext';

const PROGRESS_INTERVAL_MS = 700;

export function useImportProgressQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.IMPORT_PROGRESS),
    queryFn: () => fetchImportProgress(propertyId),
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
    // `totalCount` is 0 while the server commits, which must not empty the progress bar.
    structuralSharing: (previous, next) => (previous && next.totalCount === 0 ? previous : next),
  });
}

export function buildImport() {
  return buildCreation([resources.CHANNELS, ...resources.RESERVATION_VIEWS], importFile);
}
