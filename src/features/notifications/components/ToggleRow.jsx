import { IconTile, ListRow, Switch } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { useToggleMutation } from '../hooks/useNotificationPreferences';

export function ToggleRow({ icon, tint, title, subtitle, ...switchProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      subtitle={subtitle}
      trailing={<Switch label={title} {...switchProps} />}
    />
  );
}

/** A toggle that the server stores. It moves at once, and moves back if saving fails. */
export function PreferenceToggleRow({ value, buildUpdate, ...props }) {
  const isOffline = useIsOffline();
  const mutation = useToggleMutation(buildUpdate);
  return (
    <ToggleRow
      value={mutation.isPending ? mutation.variables : value}
      disabled={isOffline}
      onValueChange={(isEnabled) => mutation.mutate(isEnabled)}
      {...props}
    />
  );
}
