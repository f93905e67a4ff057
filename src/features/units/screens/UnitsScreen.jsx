import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  HeaderButton,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useUnitsQuery } from '../../../queries/units';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { useToday } from '../../../session/useToday';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';
import { UnitRow } from '../components/UnitRow';

export function UnitsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const unitsQuery = useUnitsQuery();
  const reorderButton = unitsQuery.data?.length > 1 && (
    <HeaderButton
      icon="swap-vertical"
      label={t('units.reorder.title')}
      disabled={isOffline}
      onPress={() => navigation.navigate('ReorderUnits')}
    />
  );

  return (
    <PropertyScreen
      title={t('units.title')}
      headerRight={reorderButton}
      dataUpdatedAt={unitsQuery.dataUpdatedAt}
    >
      <Column isFlexible>
        <QueryContent query={unitsQuery} skeleton={<UnitListSkeleton />}>
          {(units) => <UnitList units={units} onRefresh={unitsQuery.refetch} />}
        </QueryContent>
      </Column>
      <BottomBar>
        <Button
          label={t('units.add')}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate('AddUnit')}
        />
      </BottomBar>
    </PropertyScreen>
  );
}

function UnitList({ units, onRefresh }) {
  const { t } = useTranslation();
  const today = useToday();
  const refreshControl = useRefreshControl(onRefresh);
  if (units.length === 0) {
    return (
      <EmptyState icon="door" title={t('units.emptyTitle')} message={t('units.emptyMessage')} />
    );
  }
  return (
    <FlashList
      data={units}
      keyExtractor={(unit) => unit.id}
      renderItem={({ item, index }) => (
        <UnitRow
          unit={item}
          today={today}
          isFirst={index === 0}
          isLast={index === units.length - 1}
        />
      )}
      ListHeaderComponent={
        <Text variant="captionStrong" color="textMuted">
          {t('units.activeCount', { count: units.filter((unit) => unit.active).length })}
        </Text>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={units.length > 1 && <UnitGroupsLink />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function UnitGroupsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="select-group" tint="blue" />}
        title={t('units.groups.title')}
        subtitle={t('units.groups.hint')}
        onPress={() => navigation.navigate('UnitGroups')}
      />
    </ListCard>
  );
}

function UnitListSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard rowCount={6} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
});
