import { BackButton, Screen, ScreenHeader } from '../components';
import { useCurrentProperty } from './currentProperty';

/** A Screen whose header has a Back button, and the current property's name below `title`. */
export function PropertyScreen({ title, headerRight, dataUpdatedAt, children }) {
  const { name } = useCurrentProperty();
  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={name} left={<BackButton />} right={headerRight} />
      }
      dataUpdatedAt={dataUpdatedAt}
    >
      {children}
    </Screen>
  );
}
