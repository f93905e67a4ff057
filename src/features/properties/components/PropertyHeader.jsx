import { ScreenHeader } from '../../../components';
import { useCurrentProperty } from '../hooks/useCurrentProperty';

/** The header of a tab: its title above the current property's name. */
export function PropertyHeader({ title, left, right }) {
  const property = useCurrentProperty();
  return <ScreenHeader title={title} subtitle={property.name} left={left} right={right} />;
}
