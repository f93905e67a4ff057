import { useMutationForm } from '../../../hooks/useMutationForm';
import { saveRegistrationAccount } from '../../../services/registration';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { getFacilityFormValues, omitUnchangedSerialNumber } from '../facilityValues';
import { newAccountSchema, storedAccountSchema } from '../formSchemas';

/** Edits `account`, or sets registration up if it is null. */
export function useAccountForm(account) {
  const propertyId = useCurrentProperty().id;

  function saveAccount(values) {
    return saveRegistrationAccount({ propertyId, ...omitUnchangedSerialNumber(values, account) });
  }

  return useMutationForm({
    schema: account ? storedAccountSchema : newAccountSchema,
    defaultValues: {
      username: account?.username ?? '',
      password: '',
      certificate: null,
      passphrase: '',
      ...getFacilityFormValues(account),
      taxRate: '',
    },
    mutationFn: saveAccount,
  });
}
