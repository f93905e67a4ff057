import { DocumentFields } from './DocumentFields';
import { DuplicateGuestNotice } from './DuplicateGuestNotice';
import { PersonFields } from './PersonFields';
import { ErrorNotice, FieldWarningsContext, FormLayout } from '../../../components';

/** The guest's fields between `notice` and `children`, with `error` and `buttons` in the bottom bar. */
export function GuestFormLayout({ form, otherGuests, notice, warnings, error, buttons, children }) {
  const isShownAtFields = Boolean(error?.details?.fieldErrors);
  return (
    <FormLayout
      footer={
        <>
          <DuplicateGuestNotice control={form.control} otherGuests={otherGuests} />
          {!isShownAtFields && <ErrorNotice error={error} />}
          {buttons}
        </>
      }
    >
      {notice}
      <FieldWarningsContext value={warnings}>
        <PersonFields form={form} />
        <DocumentFields form={form} />
      </FieldWarningsContext>
      {children}
    </FormLayout>
  );
}
