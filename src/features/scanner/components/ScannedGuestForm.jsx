import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, showErrorToast, Switch } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { storeDocumentCopy } from '../../../services/documents';
import { NewGuestForm } from '../../guests/components/NewGuestForm';
import { useOpenScanner } from '../../guests/hooks/useOpenScanner';
import { getFieldWarnings, getScannedGuestValues } from '../scanValues';
import { ScanNotices } from './ScanNotices';

/** The Guest form, prefilled from `scan`. It deletes `photo`, if there is one, when it closes. */
export function ScannedGuestForm({ scan, photo, defaultAddressCountry, ...formProps }) {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const openScanner = useOpenScanner(formProps);
  const [keepsCopy, setKeepsCopy] = useState(false);

  useEffect(() => {
    if (!photo) return undefined;
    return () => camera.deletePhoto(photo);
  }, [camera, photo]);

  // Catches its error, because a retry of the form would add the stored guest again.
  async function storeCopy(guest) {
    try {
      await storeDocumentCopy(guest.id, photo);
    } catch (error) {
      showErrorToast(t('scanner.keepCopyFailed', { context: error.code }));
    }
  }

  return (
    <NewGuestForm
      {...formProps}
      defaultValues={getScannedGuestValues(scan, defaultAddressCountry)}
      warnings={getFieldWarnings(scan)}
      notice={<ScanNotices scan={scan} onScanAgain={openScanner} />}
      onAdded={keepsCopy ? storeCopy : undefined}
    >
      {photo && (
        <ListCard>
          <ListRow
            title={t('scanner.keepCopy')}
            subtitle={keepsCopy ? t('scanner.keepCopyOn') : t('scanner.keepCopyOff')}
            trailing={
              <Switch
                label={t('scanner.keepCopy')}
                value={keepsCopy}
                onValueChange={setKeepsCopy}
              />
            }
          />
        </ListCard>
      )}
    </NewGuestForm>
  );
}
