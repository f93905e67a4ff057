import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, Field, OptionSheet, Row, TextField } from '../../../components';

// The server lists the most used placeholders first.
const CHIP_COUNT = 4;

/** The subject and body of a template, and the `placeholders` to insert at the cursor. */
export function TemplateFields({ form, placeholders, maxLengths }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The field that was edited last, and its selected range. Before any edit, it is the body's end.
  const selection = useRef({ name: 'body', start: Infinity, end: Infinity });

  function insertPlaceholder(placeholder) {
    const { name, start, end } = selection.current;
    const text = form.getValues(name);
    const head = `${text.slice(0, start)}{${placeholder}}`;
    form.setValue(name, head + text.slice(end), { shouldDirty: true });
    selection.current = { name, start: head.length, end: head.length };
  }

  function rememberSelection(name, event) {
    selection.current = { name, ...event.nativeEvent.selection };
  }

  return (
    <Card>
      <TextField
        control={form.control}
        name="subject"
        label={t('messages.subject')}
        maxLength={maxLengths.subject}
        onSelectionChange={(event) => rememberSelection('subject', event)}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('messages.text')}
        maxLength={maxLengths.body}
        onSelectionChange={(event) => rememberSelection('body', event)}
        multiline
        style={styles.body}
      />
      <Field label={t('messages.templates.insert')} hint={t('messages.templates.insertHint')}>
        <Row isWrapping>
          {placeholders.slice(0, CHIP_COUNT).map((placeholder) => (
            <Chip
              key={placeholder}
              leadingIcon="plus"
              label={t(`messages.placeholders.${placeholder}`)}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
          <Chip
            trailingIcon="menu-down"
            label={t('messages.templates.moreDetails')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      </Field>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('messages.templates.insert')}
        options={placeholders.map((placeholder) => ({
          value: placeholder,
          label: t(`messages.placeholders.${placeholder}`),
          description: `{${placeholder}}`,
        }))}
        onChange={insertPlaceholder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 280, lineHeight: 21 } });
