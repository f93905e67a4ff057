import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, showSuccessToast, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildUnitReactivation } from '../../../queries/units';
import { useToday } from '../../../session/useToday';
import { getUnitStatus } from '../unitStatus';
import { DeactivationForm } from './DeactivationForm';

/** Deactivates an active unit, or reactivates an inactive one. */
export function UnitActivation({ unit }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const reactivation = useWrite({
    ...buildUnitReactivation(unit.id),
    onSuccess: () => showSuccessToast(t('units.reactivate.done')),
    onError: showToastForError,
  });

  return (
    <>
      {unit.active ? (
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
            message={t('units.reactivate.message')}
          />
          <Button
            label={t('units.reactivate.action')}
            icon="play-circle-outline"
            variant="tinted"
            requiresConnection
            isLoading={reactivation.isPending}
            onPress={() => reactivation.mutate()}
          />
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
