import { useController } from 'react-hook-form';

import { ListRow } from '../ListRow';
import { Switch } from '../Switch';

export function SwitchField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={<Switch label={label} value={field.value} onValueChange={field.onChange} />}
    />
  );
}
