import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  Column,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  Row,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { usePropertiesQuery } from '../../../queries/properties';
import { hasPermission } from '../../../session/currentProperty';
import { PropertyOption } from '../../../session/PropertyOption';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';

export function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const propertiesQuery = usePropertiesQuery();
  const refreshControl = useRefreshControl(propertiesQuery.refetch);

  function renderProperty(property) {
    return (
      <Row key={property.id}>
        <Column isFlexible>
          <PropertyOption property={property} />
        </Column>
        {hasPermission(property, 'manage_property') && (
          <IconButton
            icon="pencil-outline"
            size={22}
            label={t('properties.editNamed', { name: property.name })}
            disabled={isOffline}
            onPress={() => navigation.navigate('EditProperty', { propertyId: property.id })}
            style={styles.editButton}
          />
        )}
      </Row>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('properties.title')} left={<BackButton />} />}
      dataUpdatedAt={propertiesQuery.dataUpdatedAt}
    >
      <QueryContent
        query={propertiesQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard />
          </Skeleton>
        }
      >
        {(properties) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <ListCard>{properties.map(renderProperty)}</ListCard>
            <ListCard>
              <ListRow
                leading={<IconTile icon="plus" />}
                title={t('properties.add')}
                disabled={isOffline}
                onPress={() => navigation.navigate('AddProperty')}
              />
              <ListRow
                leading={<IconTile icon="email-open-outline" />}
                title={t('joinProperty.action')}
                disabled={isOffline}
                onPress={() => navigation.navigate('JoinProperty')}
              />
            </ListCard>
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ editButton: { marginRight: -spacing.sm } });
