import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { useBookingPageQuery } from '../../../queries/bookingPage';

/** A FormScreen that renders `children(page)` once the booking page's settings have loaded. */
export function PageFormScreen({ title, children }) {
  const pageQuery = useBookingPageQuery();
  return (
    <FormScreen title={title}>
      <QueryContent query={pageQuery} skeleton={<FormSkeleton cardCount={2} fieldCount={2} />}>
        {children}
      </QueryContent>
    </FormScreen>
  );
}
