import { DocumentFields } from './DocumentFields';
import { PersonFields } from './PersonFields';
import { ErrorNotice, FormLayout } from '../../../components';

/** The guest's fields under `notice`, with `error` and `buttons` in the bottom bar. */
export function GuestFormLayout({ form, notice, error, buttons }) {
  const isShownAtFields = Boolean(error?.details?.fieldErrors);
  return (
    <FormLayout
      footer={
        <>
          {!isShownAtFields && <ErrorNotice error={error} />}
          {buttons}
        </>
      }
    >
      {notice}
      <PersonFields form={form} />
      <DocumentFields control={form.control} />
    </FormLayout>
  );
}
