import { Screen } from '../Screen';
import { CloseButton, ScreenHeader } from '../ScreenHeader';

/** The frame of a screen that opens with `FORM_SCREEN_OPTIONS`. */
export function FormScreen({ title, subtitle, dataUpdatedAt, children }) {
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} left={<CloseButton />} />}
      dataUpdatedAt={dataUpdatedAt}
    >
      {children}
    </Screen>
  );
}
