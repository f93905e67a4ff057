import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { useChannelsQuery } from '../../../queries/channels';
import { useFeedsQuery } from '../../../queries/feeds';
import { useUnitsQuery } from '../../../queries/units';
import { NewFeedForm } from '../components/NewFeedForm';

export function NewFeedScreen() {
  const { t } = useTranslation();
  const channelsQuery = useChannelsQuery();
  const unitsQuery = useUnitsQuery();
  const { data: feeds = [] } = useFeedsQuery();
  const skeleton = <FormSkeleton fieldCount={3} />;
  return (
    <FormScreen title={t('feeds.connect')}>
      <QueryContent query={channelsQuery} skeleton={skeleton}>
        {(channels) => (
          <QueryContent query={unitsQuery} skeleton={skeleton}>
            {(units) => (
              <NewFeedForm
                channels={channels}
                units={units.filter((unit) => unit.active)}
                feeds={feeds}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </FormScreen>
  );
}
