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
  StatusPill,
  StepHeading,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useExtrasQuery } from '../../../queries/extras';
import { useCurrentProperty } from '../../../session/currentProperty';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { isInSlovenia } from '../../registration/registrationStatus';
import { COMMON_EXTRAS, describeExtraPrice, getExtraIconName } from '../extraOptions';

// An owner with more extras than this has set up the list, and needs no suggestions.
const MAX_EXTRA_COUNT_WITH_SUGGESTIONS = 4;

export function ExtrasScreen({ navigation }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const extrasQuery = useExtrasQuery();
  const refreshControl = useRefreshControl(extrasQuery.refetch);

  function renderExtra(extra) {
    return (
      <ListRow
        key={extra.id}
        leading={<IconTile icon={getExtraIconName(extra.icon)} />}
        title={extra.name}
        subtitle={describeExtraPrice(extra.price, extra.pricingUnit, currency)}
        accessory={extra.isAutomatic && <StatusPill label={t('extras.automatic')} tint="blue" />}
        trailing={<Icon name="chevron-right" size={22} />}
        onPress={() => navigation.navigate('ExtraForm', { extra })}
      />
    );
  }

  return (
    <PropertyScreen title={t('extras.title')} dataUpdatedAt={extrasQuery.dataUpdatedAt}>
      <Column isFlexible>
        <QueryContent
          query={extrasQuery}
          skeleton={
            <Skeleton>
              <SkeletonCard rowCount={5} />
            </Skeleton>
          }
        >
          {(extras) => (
            <ScreenScrollView refreshControl={refreshControl}>
              {extras.length > 0 ? (
                <ListCard>{extras.map(renderExtra)}</ListCard>
              ) : (
                <StepHeading title={t('extras.emptyTitle')} message={t('extras.emptyMessage')} />
              )}
              {extras.length <= MAX_EXTRA_COUNT_WITH_SUGGESTIONS && (
                <CommonExtras extras={extras} />
              )}
            </ScreenScrollView>
          )}
        </QueryContent>
      </Column>
      <BottomBar>
        <Button
          icon="plus"
          label={t('extras.add')}
          requiresConnection
          onPress={() => navigation.navigate('ExtraForm')}
        />
      </BottomBar>
    </PropertyScreen>
  );
}

/** Offers those of COMMON_EXTRAS that `extras` lacks. Slovenia's tax comes with registration. */
function CommonExtras({ extras }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const suggestions = COMMON_EXTRAS.filter(
    ({ icon, category }) =>
      !extras.some((extra) => extra.icon === icon) &&
      !(category === 'local_tax' && isInSlovenia(property)),
  );
  return (
    <SettingsGroup title={t('extras.common')}>
      {suggestions.map((suggestion) => {
        const prefill = { ...suggestion, name: t(`extras.icons.${suggestion.icon}`) };
        return (
          <ListRow
            key={prefill.icon}
            leading={<IconTile icon={getExtraIconName(prefill.icon)} tint="grey" />}
            title={prefill.name}
            subtitle={t(`extras.pricingUnits.${prefill.pricingUnit}`)}
            trailing={<Icon name="plus" size={22} color="primary" />}
            onPress={() => navigation.navigate('ExtraForm', { prefill })}
          />
        );
      })}
    </SettingsGroup>
  );
}
