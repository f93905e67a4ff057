import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile, ListRow } from '../../../components';
import { ROLE_APPEARANCES } from '../roles';

/** A role's name and what it permits. */
export function RoleRow({ memberRole, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...ROLE_APPEARANCES[memberRole]} />}
      title={t(`roles.${memberRole}`)}
      subtitle={t(`team.roleDescriptions.${memberRole}`)}
      {...props}
    />
  );
}

export function RoleOptions({ value, onChange, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('team.role')}>
      {Object.keys(ROLE_APPEARANCES).map((memberRole) => (
        <RoleRow
          key={memberRole}
          memberRole={memberRole}
          role="radio"
          aria-checked={memberRole === value}
          trailing={
            memberRole === value ? (
              <Icon name="radiobox-marked" size={22} color="primary" />
            ) : (
              <Icon name="radiobox-blank" size={22} />
            )
          }
          disabled={disabled}
          onPress={() => onChange(memberRole)}
        />
      ))}
    </View>
  );
}
