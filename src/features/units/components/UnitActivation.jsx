import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, showSuccessToast, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildUnitReactivation } from '../../../queries/units';
import { useToday } from '../../../session/useToday';
import { getUnitStatus } from '../unitStatus';
import { DeactivationForm } from './DeactivationForm';

/** Deactivates an active unit, cancels its scheduled deactivation, or reactivates an inactive one. */
export function UnitActivation({ unit }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const textKey = unit.deactivationDate > today ? 'cancelDeactivation' : 'reactivate';

  return (
    <>
      {unit.active && !unit.deactivationDate ? (
        <Button
          label={t('units.deactivate.action')}
          icon="pause-circle-outline"
          variant="dangerTinted"
          requiresConnection
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <>
          <Notice
            tint="amber"
            title={getUnitStatus(unit, today).label}
            message={t(`units.${textKey}.message`)}
          />
          <ReactivationButton unitId={unit.id} textKey={textKey} />
        </>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('units.deactivate.title', { name: unit.name })}
      >
        <DeactivationForm unitId={unit.id} today={today} onSuccess={closeSheet} />
      </Sheet>
    </>
  );
}

// Unmounts once the unit is active, so that a later reactivation has a new idempotency key.
function ReactivationButton({ unitId, textKey }) {
  const { t } = useTranslation();
  const reactivation = useWrite({
    ...buildUnitReactivation(unitId),
    onSuccess: () => showSuccessToast(t(`units.${textKey}.done`)),
    onError: showToastForError,
  });
  return (
    <Button
      label={t(`units.${textKey}.action`)}
      icon="play-circle-outline"
      variant="tinted"
      requiresConnection
      isLoading={reactivation.isPending}
      onPress={() => reactivation.mutate()}
    />
  );
}
