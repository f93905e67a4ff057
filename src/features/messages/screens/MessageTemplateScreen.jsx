import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';

import {
  Card,
  confirmDiscard,
  DiscardGuard,
  ErrorNotice,
  FormLayout,
  FormScreen,
  FormSkeleton,
  Notice,
  NoticeButton,
  QueryContent,
  SegmentedControl,
  showSuccessToast,
  SkeletonBlock,
  SubmitFooter,
  Text,
  TextButton,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { getLanguageCode } from '../../../i18n';
import {
  buildTemplateRestoration,
  buildTemplateUpdate,
  useTemplatePreviewQuery,
  useTemplatesQuery,
} from '../../../queries/messages';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { GUEST_LANGUAGES } from '../../../utils/guestLanguages';
import { createRequiredTextSchema } from '../../../utils/validation';
import { MessageText } from '../components/MessageText';
import { TemplateFields } from '../components/TemplateFields';

const PREVIEW_DELAY_MS = 400;
const MAX_LENGTHS = { subject: 150, body: 4000 };

const templateSchema = z.object({
  subject: createRequiredTextSchema(MAX_LENGTHS.subject),
  body: createRequiredTextSchema(MAX_LENGTHS.body),
});

function hasSameText(first, second) {
  return first.subject.trim() === second.subject.trim() && first.body.trim() === second.body.trim();
}

/** Edits one kind of message. It stays open after a save, for the next language. */
export function MessageTemplateScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const templatesQuery = useTemplatesQuery();
  const [language, setLanguage] = useState(getLanguageCode);
  return (
    <FormScreen title={t(`messages.kinds.${kind}`)} subtitle={t('messages.template')}>
      <QueryContent query={templatesQuery} skeleton={<FormSkeleton cardCount={2} fieldCount={2} />}>
        {({ items, placeholders }) => (
          <TemplateForm
            key={language}
            template={items.find((item) => item.kind === kind && item.language === language)}
            placeholders={placeholders}
            onChangeLanguage={setLanguage}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}

function TemplateForm({ template, placeholders, onChangeLanguage }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const isCompact = useIsCompactLayout();
  const { subject, body, language } = template;
  const { form, mutation, submitForm } = useMutationForm({
    schema: templateSchema,
    defaultValues: { subject, body },
    ...buildTemplateUpdate(property.id, template),
    onSuccess(_template, values) {
      form.reset(values);
      showSuccessToast(t('messages.templates.saved'));
    },
    requiresConnection: true,
  });
  const { isDirty } = useFormState({ control: form.control });
  const restoration = useWriteAction({
    ...buildTemplateRestoration(property.id, template),
    confirmation: {
      icon: 'restore',
      title: t('messages.templates.restoreTitle'),
      message: t('messages.templates.restoreMessage'),
      confirmLabel: t('messages.templates.restore'),
      isDestructive: true,
    },
    successMessage: t('messages.templates.restored'),
    onSuccess: () => form.reset({ subject, body }),
  });

  // A form without changes follows the stored text, after a restoration or a colleague's edit.
  useEffect(() => {
    if (!form.formState.isDirty) form.reset({ subject, body });
  }, [form, subject, body]);

  async function changeLanguage(code) {
    if (code !== language && (!isDirty || (await confirmDiscard()))) onChangeLanguage(code);
  }

  return (
    <FormLayout
      footer={
        <SubmitFooter
          label={t('common.save')}
          mutation={mutation}
          disabled={!isDirty && !mutation.isOutcomeUnknown}
          onPress={submitForm}
        />
      }
    >
      <DiscardGuard control={form.control} />
      <SegmentedControl
        label={t('messages.language')}
        options={GUEST_LANGUAGES.map((value) => ({
          value,
          label: isCompact ? value.toUpperCase() : t(`guestLanguages.${value}`),
        }))}
        value={language}
        onChange={changeLanguage}
      />
      {isDirty && <ConflictNotice form={form} template={template} />}
      <TemplateFields form={form} placeholders={placeholders} maxLengths={MAX_LENGTHS} />
      <PreviewCard control={form.control} language={language} />
      {template.version > 0 && (
        <TextButton
          label={t('messages.templates.restore')}
          icon="restore"
          color="danger"
          requiresConnection
          disabled={restoration.isPending}
          onPress={() => restoration.runAction()}
        />
      )}
    </FormLayout>
  );
}

/** Says that the stored text has changed during this edit. Saving then replaces it. */
function ConflictNotice({ form, template }) {
  const { t } = useTranslation();
  const { subject, body } = template;
  const knownTexts = [form.formState.defaultValues, form.getValues()];
  if (knownTexts.some((text) => hasSameText(text, template))) return null;
  return (
    <Notice tint="amber" message={t('messages.templates.conflict')}>
      <NoticeButton
        label={t('messages.templates.loadStored')}
        color="amber"
        onPress={() => form.reset({ subject, body })}
      />
    </Notice>
  );
}

function PreviewCard({ control, language }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [subject] = useDebounce(useWatch({ control, name: 'subject' }), PREVIEW_DELAY_MS);
  const [body] = useDebounce(useWatch({ control, name: 'body' }), PREVIEW_DELAY_MS);
  const { data: preview, error } = useTemplatePreviewQuery({ language, subject, body });
  if (isOffline && !preview) return null;
  return (
    <Card title={t('messages.templates.preview')}>
      {preview && <MessageText subject={preview.subject} parts={preview.bodyParts} />}
      {!preview && !error && <SkeletonBlock height={200} />}
      {!preview && <ErrorNotice error={error} />}
      <Text variant="caption" color="textMuted">
        {t('messages.templates.previewHint')}
      </Text>
    </Card>
  );
}
