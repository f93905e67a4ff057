import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow } from '../../../components';

/** A ListRow that opens the route `screenName` with `screenParams`. */
export function SettingsRow({ icon, screenName, screenParams, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.navigate(screenName, screenParams)}
      {...rowProps}
    />
  );
}
