import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, PasswordField, PickerButton, showToastForError } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { formatDate } from '../../../utils/dateFormats';

/** `account` is null at set-up. Its certificate is kept until another file is picked. */
export function CertificateFields({ control, account }) {
  const { t } = useTranslation();
  const { filePicker } = useDeviceServices();
  const {
    field: { ref, value: file, onChange },
    fieldState: { error },
  } = useController({ control, name: 'certificate' });
  const label = t('registration.account.certificateFile');
  const keepsStoredFile = account !== null && file === null;
  const text = keepsStoredFile ? account.certificateName : file?.name;
  const hint = keepsStoredFile
    ? t('registration.account.validUntil', {
        date: formatDate(account.certificateExpiresAt, 'dayMonthWithYear'),
      })
    : t('registration.account.certificateHint');

  useEffect(() => (file ? () => filePicker.releaseFile(file) : undefined), [file, filePicker]);

  async function pickCertificate() {
    const pickedFile = await filePicker.pickFile().catch(showToastForError);
    if (pickedFile) onChange(pickedFile);
  }

  return (
    <>
      <Field ref={ref} label={label} hint={hint} error={error}>
        <PickerButton
          label={label}
          icon="certificate-outline"
          text={text}
          placeholder={t('registration.account.noFile')}
          detail={
            text ? t('registration.account.replaceFile') : t('registration.account.chooseFile')
          }
          hasError={Boolean(error)}
          onPress={pickCertificate}
        />
      </Field>
      {!keepsStoredFile && (
        <PasswordField
          control={control}
          name="passphrase"
          label={t('registration.account.passphrase')}
          autoComplete="off"
        />
      )}
    </>
  );
}
