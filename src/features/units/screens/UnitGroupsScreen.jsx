import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  Column,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  ScreenScrollView,
  SettingsGroup,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useUnitGroupsQuery } from '../../../queries/unitGroups';
import { useUnitsQuery } from '../../../queries/units';
import { PropertyScreen } from '../../../session/PropertyScreen';

export function UnitGroupsScreen({ navigation }) {
  const { t } = useTranslation();
  const groupsQuery = useUnitGroupsQuery();
  const refreshControl = useRefreshControl(groupsQuery.refetch);

  return (
    <PropertyScreen title={t('units.groups.title')}>
      <Column isFlexible>
        <QueryContent
          query={groupsQuery}
          skeleton={
            <Skeleton>
              <SkeletonCard rowCount={3} />
            </Skeleton>
          }
        >
          {({ items, proposals }) => (
            <ScreenScrollView refreshControl={refreshControl}>
              <Text variant="secondary" color="textSecondary">
                {t('units.groups.message')}
              </Text>
              {items.length > 0 && (
                <ListCard>
                  {items.map((group) => (
                    <GroupRow key={group.id} group={group} unitIds={group.unitIds} />
                  ))}
                </ListCard>
              )}
              {proposals.length > 0 && (
                <SettingsGroup title={t('units.groups.proposals')}>
                  {proposals.map((unitIds) => (
                    <GroupRow key={unitIds[0]} unitIds={unitIds} />
                  ))}
                </SettingsGroup>
              )}
            </ScreenScrollView>
          )}
        </QueryContent>
      </Column>
      <BottomBar>
        <Button
          icon="plus"
          label={t('units.groups.add')}
          requiresConnection
          onPress={() => navigation.navigate('UnitGroupForm')}
        />
      </BottomBar>
    </PropertyScreen>
  );
}

/** Without `group`, the row proposes a group of `unitIds`. */
function GroupRow({ group, unitIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: units = [] } = useUnitsQuery();
  const unitNames = units.filter(({ id }) => unitIds.includes(id)).map(({ name }) => name);
  return (
    <ListRow
      leading={<IconTile icon="select-group" tint={group ? 'green' : 'grey'} />}
      title={group?.name ?? t('units.groups.proposal')}
      subtitle={unitNames.join(', ')}
      trailing={group ? undefined : <Icon name="plus" size={22} color="primary" />}
      onPress={() => navigation.navigate('UnitGroupForm', { group, unitIds })}
    />
  );
}
