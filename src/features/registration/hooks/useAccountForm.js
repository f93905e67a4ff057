import { useMutationForm } from '../../../hooks/useMutationForm';
import { saveRegistrationAccount } from '../../../services/registration';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { newAccountSchema, storedAccountSchema } from '../formSchemas';

/** Edits `account`, or sets registration up if it is null. */
export function useAccountForm(account) {
  const propertyId = useCurrentProperty().id;

  function saveAccount(values) {
    // An unchanged number is omitted, because guests may have been registered since it was loaded.
    const isNumberUnchanged =
      values.facilityId === account?.facilityId &&
      values.nextSerialNumber === account.nextSerialNumber;
    const nextSerialNumber = isNumberUnchanged ? null : values.nextSerialNumber;
    return saveRegistrationAccount({ propertyId, ...values, nextSerialNumber });
  }

  return useMutationForm({
    schema: account ? storedAccountSchema : newAccountSchema,
    defaultValues: {
      username: account?.username ?? '',
      password: '',
      certificate: null,
      passphrase: '',
      facilityId: String(account?.facilityId ?? ''),
      nextSerialNumber: String(account?.nextSerialNumber ?? ''),
      taxRate: '',
    },
    mutationFn: saveAccount,
  });
}
