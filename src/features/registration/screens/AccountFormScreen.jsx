import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  DateField,
  FormScreen,
  Notice,
  PasswordField,
  SaveForm,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildRegistrationAccountUpdate } from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { TAX_CURRENCY } from '../codeLists';
import { CertificateFields } from '../components/CertificateFields';
import { FacilityFields } from '../components/FacilityFields';
import { getFacilityFormValues, omitUnchangedSerialNumber } from '../facilityValues';
import { newAccountSchema, storedAccountSchema } from '../formSchemas';

/** Edits the route parameter `account`, or sets registration up if it is null. */
export function AccountFormScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { account, taxValidFrom = today } = route.params;
  const editor = useAccountForm(account, taxValidFrom);
  const { control, setFocus } = editor.form;
  const title = account ? t('registration.account.title') : t('registration.setup.start');

  return (
    <FormScreen title={title}>
      <SaveForm {...editor} successMessage={t('registration.account.saved')}>
        <Card title={t('registration.account.login')}>
          <TextField
            control={control}
            name="username"
            label={t('registration.account.username')}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('registration.account.password')}
            hint={account && t('registration.account.passwordHint')}
            autoComplete="off"
          />
        </Card>
        <Card title={t('registration.account.certificate')}>
          <CertificateFields control={control} account={account} />
        </Card>
        <Card title={t('registration.facility.title')}>
          <FacilityFields control={control} />
        </Card>
        {!account && (
          <Card title={t('touristTax.title')}>
            <AmountField
              control={control}
              name="taxRate"
              currency={TAX_CURRENCY}
              label={t('touristTax.rate.amount')}
              hint={t('touristTax.rate.amountHint')}
            />
            <DateField
              control={control}
              name="taxValidFrom"
              label={t('touristTax.rate.validFrom')}
              hint={t('touristTax.rate.validFromHint')}
              today={today}
            />
          </Card>
        )}
        <Notice tint="grey" icon="lock-outline" message={t('registration.account.privacy')} />
      </SaveForm>
    </FormScreen>
  );
}

/** Edits `account`, or sets registration up if it is null. */
function useAccountForm(account, taxValidFrom) {
  const propertyId = useCurrentProperty().id;
  const schema = account ? storedAccountSchema : newAccountSchema;

  return useMutationForm({
    schema: schema.transform((values) => omitUnchangedSerialNumber(values, account)),
    defaultValues: {
      username: account?.username ?? '',
      password: '',
      certificate: null,
      passphrase: '',
      ...getFacilityFormValues(account),
      taxRate: '',
      taxValidFrom,
    },
    ...buildRegistrationAccountUpdate(propertyId),
  });
}
