import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { DOCUMENT_KINDS } from '../codeLists';

/** Asks which kind a document of type "other" is. Only eTurizem needs its full code list. */
export function DocumentKindField({ control, onSelect }) {
  const { t } = useTranslation();
  const { registrationEnabled } = useCurrentProperty();
  const documentType = useWatch({ control, name: 'documentType' });
  if (documentType !== 'other') return null;

  const buildOption = (value) => ({ value, label: t(`registration.documentKinds.${value}`) });
  const options = registrationEnabled
    ? DOCUMENT_KINDS.map(buildOption)
    : [
        buildOption('driving_licence'),
        { value: 'child_without_document', label: t('registration.documentKind.child') },
        { value: null, label: t('registration.documentKind.unlisted') },
      ];
  return (
    <SelectField
      control={control}
      name="documentKind"
      label={t('registration.documentKind.label')}
      hint={registrationEnabled && t('registration.documentKind.hint')}
      placeholder={t(
        registrationEnabled ? 'guestForm.choose' : 'registration.documentKind.unlisted',
      )}
      options={options}
      onSelect={onSelect}
    />
  );
}
