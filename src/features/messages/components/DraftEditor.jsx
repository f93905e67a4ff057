import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MessageText } from './MessageText';
import { Chip, Field, PickerButton, Row, TextButton, TextInput } from '../../../components';
import { useLanguageCode } from '../../../i18n';
import { buildGuestLanguageOption } from '../../../utils/guestLanguages';

// The server's limit.
const MAX_BODY_LENGTH = 40_000;

/** The template, language and text of the `draft` from `useMessageDraft`. */
export function DraftEditor({ drafts, draft, onChooseLanguage }) {
  const { t } = useTranslation();
  // Above the keyboard there is room only for the text.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTyping = isKeyboardVisible && draft.isEditing;
  const { label, symbol } = buildGuestLanguageOption(draft.language);
  return (
    <>
      {!isTyping && drafts.items.length > 1 && (
        <TemplateChips templates={drafts.items} draft={draft} />
      )}
      {!isTyping && !drafts.isOfflineFallback && (
        <PickerButton
          label={t('messages.language')}
          text={`${symbol}  ${label}`}
          textVariant="title"
          detail={draft.language === drafts.guestLanguage ? t('messages.guestLanguage') : undefined}
          hasMenuIcon
          onPress={onChooseLanguage}
        />
      )}
      {draft.isEditing ? (
        <Field
          label={t('messages.text')}
          action={
            isTyping && (
              <TextButton label={t('common.done')} isInline onPress={() => Keyboard.dismiss()} />
            )
          }
        >
          <TextInput
            aria-label={t('messages.text')}
            value={draft.body}
            onChangeText={draft.setBody}
            placeholder={t('messages.textPlaceholder')}
            maxLength={MAX_BODY_LENGTH}
            // It opens with a template's text only after a tap on the preview.
            autoFocus={draft.hasTemplateText && draft.body !== ''}
            multiline
            style={[styles.input, isTyping && styles.shortInput]}
          />
        </Field>
      ) : (
        <Preview key={draft.language} draft={draft} />
      )}
    </>
  );
}

function TemplateChips({ templates, draft }) {
  const { t } = useTranslation();
  return (
    <Field label={t('messages.template')}>
      <Row role="radiogroup" aria-label={t('messages.template')} isWrapping>
        {templates.map(({ kind }) => {
          const isSelected = kind === draft.template.kind;
          return (
            <Chip
              key={kind}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              leadingIcon={isSelected ? 'check' : undefined}
              label={t(kind === 'custom' ? 'messages.blank' : `messages.kinds.${kind}`)}
              onPress={() => draft.selectKind(kind)}
            />
          );
        })}
      </Row>
    </Field>
  );
}

function Preview({ draft }) {
  const { t } = useTranslation();
  const appLanguage = useLanguageCode();
  const [isTranslated, setIsTranslated] = useState(false);
  const languageName = t(`guestLanguages.${draft.language}`);
  return (
    <Field
      label={
        isTranslated
          ? t('messages.translationLabel', { language: languageName })
          : t('messages.previewLabel')
      }
      action={
        draft.language !== appLanguage && (
          <TextButton
            label={t(isTranslated ? 'messages.showOriginal' : 'messages.translate')}
            isInline
            onPress={() => setIsTranslated(!isTranslated)}
          />
        )
      }
    >
      <MessageText
        parts={draft.template.texts[isTranslated ? appLanguage : draft.language].bodyParts}
        accessibilityHint={t('messages.editHint')}
        onPress={() => draft.setBody(draft.body)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 300, lineHeight: 21 },
  shortInput: { minHeight: 180, maxHeight: 180 },
});
