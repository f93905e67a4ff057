import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  QueryContent,
  Skeleton,
  SkeletonCard,
  StatusPill,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useBookingPageQuery } from '../../../queries/bookingPage';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { createStyles, radii, spacing } from '../../../theme';

const THUMBNAIL_SIZE = 56;

/** Each unit group, and each unit that is in none. */
export function ListingsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageQuery = useBookingPageQuery();
  const refreshControl = useRefreshControl(pageQuery.refetch);
  return (
    <PropertyScreen title={t('bookingPage.listings.title')} dataUpdatedAt={pageQuery.dataUpdatedAt}>
      <QueryContent
        query={pageQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={5} />
          </Skeleton>
        }
      >
        {({ listings }) =>
          listings.length === 0 ? (
            <NoListings />
          ) : (
            <FlashList
              data={listings}
              keyExtractor={(listing) => listing.id}
              renderItem={({ item }) => <ListingCard listing={item} />}
              ListHeaderComponent={
                <Text variant="secondary" color="textSecondary">
                  {t('bookingPage.listings.hint')}
                </Text>
              }
              refreshControl={refreshControl}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryContent>
    </PropertyScreen>
  );
}

function NoListings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="door" title={t('units.emptyTitle')} message={t('units.emptyMessage')}>
      <Button label={t('units.add')} icon="plus" onPress={() => navigation.navigate('AddUnit')} />
    </EmptyState>
  );
}

function ListingCard({ listing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, unitCount, offeredUnitCount, maxGuests, photos } = listing;
  const isHidden = offeredUnitCount === 0;
  const facts = [
    unitCount > 1 && t('bookingPage.listings.unitCount', { count: offeredUnitCount || unitCount }),
    t('bookingPage.listings.guestCount', { count: maxGuests }),
    photos.length > 0
      ? t('bookingPage.listings.photoCount', { count: photos.length })
      : t('bookingPage.listings.noPhotos'),
  ];
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          photos.length > 0 ? (
            <Image source={{ uri: photos[0].smallUrl }} style={styles.thumbnail} />
          ) : (
            <IconTile icon="image-outline" tint="grey" size={THUMBNAIL_SIZE} />
          )
        }
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        accessory={isHidden && <StatusPill label={t('bookingPage.listings.hidden')} tint="grey" />}
        onPress={() => navigation.navigate('ListingForm', { listingId: id, name })}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  content: { padding: spacing.lg, paddingBottom: 2 * spacing.xxl },
  card: { marginTop: spacing.md, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
