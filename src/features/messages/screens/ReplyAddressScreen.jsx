import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  Column,
  DiscardGuard,
  EmailField,
  FormLayout,
  FormScreen,
  FormSkeleton,
  Notice,
  QueryContent,
  SaveForm,
  SubmitFooter,
  TextButton,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWriteAction } from '../../../hooks/useWriteAction';
import {
  buildReplyAddressCodeRequest,
  buildReplyAddressConfirmation,
  useMessageSettingsQuery,
} from '../../../queries/messages';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useCurrentUser } from '../../../stores/sessionStore';
import { emailSchema } from '../../../utils/validation';
import { mailedCodeSchema } from '../../auth/authSchemas';
import { MailedCodeField } from '../../auth/components/MailedCodeField';

const addressSchema = z.object({ address: emailSchema });
const codeSchema = addressSchema.extend({ emailCode: mailedCodeSchema });

/** Verifies the address that guests reply to, with a mailed code. */
export function ReplyAddressScreen() {
  const { t } = useTranslation();
  const settingsQuery = useMessageSettingsQuery();
  return (
    <FormScreen title={t('messages.replyAddress.title')} subtitle={useCurrentProperty().name}>
      <QueryContent query={settingsQuery} skeleton={<FormSkeleton cardCount={1} fieldCount={1} />}>
        {(settings) => <VerificationSteps settings={settings} />}
      </QueryContent>
    </FormScreen>
  );
}

function VerificationSteps({ settings: { replyAddress, pendingAddress } }) {
  const user = useCurrentUser();
  const [address, setAddress] = useState(pendingAddress?.address ?? replyAddress ?? user.email);
  // An owner who left to read the code comes back to its step.
  const [hasCode, setHasCode] = useState(pendingAddress !== null);

  function showCodeStep(sentAddress) {
    setAddress(sentAddress.toLowerCase());
    setHasCode(true);
  }

  if (!hasCode) return <AddressStep address={address} onSent={showCodeStep} />;
  return (
    <CodeStep
      address={address}
      isUndeliverable={pendingAddress?.address === address && pendingAddress.isUndeliverable}
      onEditAddress={() => setHasCode(false)}
    />
  );
}

function AddressStep({ address, onSent }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { form, mutation, submitForm } = useMutationForm({
    schema: addressSchema,
    defaultValues: { address },
    ...buildReplyAddressCodeRequest(property.id),
    onSuccess: (_response, values) => onSent(values.address),
    requiresConnection: true,
  });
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
          name="address"
          label={t('messages.replyAddress.label')}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice
        tint="blue"
        message={t('messages.replyAddress.hint', { propertyName: property.name })}
      />
    </FormLayout>
  );
}

function CodeStep({ address, isUndeliverable, onEditAddress }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const mutationForm = useMutationForm({
    schema: codeSchema,
    defaultValues: { address, emailCode: '' },
    ...buildReplyAddressConfirmation(property.id),
    requiresConnection: true,
  });
  const resending = useWriteAction({
    ...buildReplyAddressCodeRequest(property.id),
    successMessage: t('auth.mailedCode.resent'),
  });
  return (
    <SaveForm {...mutationForm} successMessage={t('messages.replyAddress.verified')}>
      {isUndeliverable ? (
        <Notice message={t('messages.replyAddress.undeliverable', { address })} />
      ) : (
        <Notice
          tint="blue"
          icon="email-outline"
          title={t('account.email.codeTitle')}
          message={t('messages.replyAddress.codeSent', { address })}
        />
      )}
      <Card>
        <MailedCodeField
          control={mutationForm.form.control}
          name="emailCode"
          enterKeyHint="done"
          onSubmitEditing={mutationForm.submitForm}
        />
      </Card>
      <Column>
        <TextButton
          label={t('auth.mailedCode.resendAction')}
          requiresConnection
          disabled={resending.isPending}
          onPress={() => resending.runAction({ address })}
        />
        <TextButton label={t('account.email.editAddress')} onPress={onEditAddress} />
      </Column>
    </SaveForm>
  );
}
