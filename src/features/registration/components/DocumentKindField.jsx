import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { DOCUMENT_KINDS } from '../codeLists';

/** Asks which of eTurizem's kinds a document of type "other" is. */
export function DocumentKindField({ control, onSelect }) {
  const { t } = useTranslation();
  const { registrationEnabled } = useCurrentProperty();
  const documentType = useWatch({ control, name: 'documentType' });
  if (!registrationEnabled || documentType !== 'other') return null;

  return (
    <SelectField
      control={control}
      name="documentKind"
      label={t('registration.documentKind.label')}
      hint={t('registration.documentKind.hint')}
      placeholder={t('guestForm.choose')}
      options={DOCUMENT_KINDS.map((value) => ({
        value,
        label: t(`registration.documentKinds.${value}`),
      }))}
      onSelect={onSelect}
    />
  );
}
