import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  Column,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '../../../components';

export function ReadingSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <Column isFlexible>
        <Skeleton>
          <SkeletonCard rowCount={1} />
          <SkeletonBlock width="55%" height={20} />
          <SkeletonBlock width="85%" />
          <SkeletonCard rowCount={4} />
        </Skeleton>
      </Column>
      <BottomBar>
        <Button label={t('imports.reading')} isLoading />
      </BottomBar>
    </>
  );
}
