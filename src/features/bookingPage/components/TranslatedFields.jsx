import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Row, Text, TextField } from '../../../components';
import { getLanguageCode } from '../../../i18n';
import { GUEST_LANGUAGES } from '../../../utils/guestLanguages';
import { createTextSchema } from '../../../utils/validation';

// A translated field is `{ name, maxLength, isMultiline? }`. Its form has one value per language,
// named like `headline_de`.

function mapFormFields(fields, getValue) {
  return Object.fromEntries(
    fields.flatMap((field) =>
      GUEST_LANGUAGES.map((language) => [`${field.name}_${language}`, getValue(field, language)]),
    ),
  );
}

export function buildTranslatedShape(fields) {
  return mapFormFields(fields, ({ maxLength }) => createTextSchema(maxLength));
}

export function getTranslatedValues(fields, record) {
  return mapFormFields(fields, ({ name }, language) => record[name][language] ?? '');
}

/** Edits `fields` in one language at a time. `textKey` holds their labels and placeholders. */
export function TranslatedFields({ control, title, fields, textKey, placeholders }) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(getLanguageCode);
  return (
    <Card title={title}>
      <Row role="radiogroup" aria-label={t('bookingPage.language')} isWrapping>
        {GUEST_LANGUAGES.map((code) => (
          <LanguageChip
            key={code}
            control={control}
            fields={fields}
            language={code}
            isSelected={code === language}
            onPress={() => setLanguage(code)}
          />
        ))}
      </Row>
      {fields.map(({ name, maxLength, isMultiline }) => (
        <TextField
          key={`${name}_${language}`}
          control={control}
          name={`${name}_${language}`}
          label={t(`${textKey}.${name}`)}
          placeholder={placeholders?.[name] ?? t(`${textKey}.${name}Placeholder`)}
          // An error in a language that is not shown would go unseen.
          maxLength={maxLength}
          multiline={isMultiline}
        />
      ))}
      <Text variant="secondary" color="textSecondary">
        {t('bookingPage.languageHint')}
      </Text>
    </Card>
  );
}

function LanguageChip({ control, fields, language, ...chipProps }) {
  const { t } = useTranslation();
  const hasText = useWatch({
    control,
    name: fields.map(({ name }) => `${name}_${language}`),
    compute: (texts) => texts.some(Boolean),
  });
  return (
    <Chip
      role="radio"
      aria-checked={chipProps.isSelected}
      label={t(`guestLanguages.${language}`)}
      leadingIcon={hasText ? 'check' : undefined}
      {...chipProps}
    />
  );
}
