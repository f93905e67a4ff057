import { showToastForError } from '../../components';

/** Closes a sheet that sends the `version` that it was opened with, because no retry can succeed. */
export function closeOnVersionConflict(error, onClose) {
  if (error.code !== 'version_conflict') return;
  showToastForError(error);
  onClose();
}
