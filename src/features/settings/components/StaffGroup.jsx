import { PropertiesRow } from './PropertiesRow';
import { SettingsGroup } from '../../../components';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { LeavePropertyRow } from '../../team/components/LeavePropertyRow';

export function StaffGroup() {
  const property = useCurrentProperty();
  return (
    <SettingsGroup title={property.name}>
      <PropertiesRow />
      <LeavePropertyRow />
    </SettingsGroup>
  );
}
