import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  DiscardGuard,
  EmailField,
  FormLayout,
  FormScreen,
  Notice,
  SaveForm,
  SubmitFooter,
  TextButton,
} from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { requestEmailCode } from '../../../services/account';
import { useCurrentUser } from '../../../stores/sessionStore';
import { CurrentPasswordField } from '../../auth/components/CurrentPasswordField';
import { MailedCodeField } from '../../auth/components/MailedCodeField';
import { useEmailChangeForm, useEmailCodeRequestForm } from '../hooks/useAccountForms';

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const [sentRequest, setSentRequest] = useState(null);
  // The form lives here, so that a user who returns from the code step can correct the address.
  const requestForm = useEmailCodeRequestForm(setSentRequest);
  return (
    <FormScreen title={t('account.email.title')}>
      {sentRequest ? (
        <CodeStep sentRequest={sentRequest} onEditAddress={() => setSentRequest(null)} />
      ) : (
        <AddressStep {...requestForm} />
      )}
    </FormScreen>
  );
}

function AddressStep({ form, mutation, submitForm }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  return (
    <FormLayout
      footer={
        <SubmitFooter
          label={t('account.email.sendCode')}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <DiscardGuard control={form.control} />
      <Card>
        <EmailField
          control={form.control}
          name="newEmail"
          label={t('account.email.newEmail')}
          autoComplete="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('currentPassword')}
        />
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice tint="blue" message={t('account.email.addressHint', { email })} />
    </FormLayout>
  );
}

function CodeStep({ sentRequest, onEditAddress }) {
  const { t } = useTranslation();
  const mutationForm = useEmailChangeForm(sentRequest.newEmail);
  const { errors } = useFormState({ control: mutationForm.form.control });
  const resendAction = useWriteAction({
    mutationFn: requestEmailCode,
    successMessage: t('auth.mailedCode.resent'),
  });
  return (
    <SaveForm {...mutationForm} successMessage={t('account.email.done')}>
      <Notice
        tint="blue"
        icon="email-outline"
        title={t('account.email.codeTitle')}
        message={t('account.email.codeMessage', { email: sentRequest.newEmail })}
      />
      <Card>
        <MailedCodeField
          control={mutationForm.form.control}
          name="emailCode"
          enterKeyHint="done"
          onSubmitEditing={mutationForm.submitForm}
        />
      </Card>
      {errors.newEmail && <Notice message={errors.newEmail.message} />}
      <Column>
        <TextButton
          label={t('auth.mailedCode.resendAction')}
          disabled={resendAction.isPending}
          onPress={() => resendAction.runAction(sentRequest)}
        />
        <TextButton label={t('account.email.editAddress')} onPress={onEditAddress} />
      </Column>
    </SaveForm>
  );
}
