import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';

/** `names` maps "name", "street", "town" and "vatId" to the form's field names. */
export function CompanyFields({ control, names, nameHint }) {
  const { t } = useTranslation();
  return Object.entries(names).map(([attribute, name]) => (
    <TextField
      key={name}
      control={control}
      name={name}
      label={t(`billPdf.company.${attribute}`)}
      hint={attribute === 'name' ? nameHint : undefined}
      autoCapitalize={attribute === 'vatId' ? 'characters' : 'words'}
      autoCorrect={false}
    />
  ));
}
