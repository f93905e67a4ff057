import { useWatch } from 'react-hook-form';

import { listKnownAges } from '../reservationForm';

/** Returns the form's stay in `unitId`, as the parameters of `useSurchargesQuery`. */
export function useSurchargedStay(control, unitId) {
  const [arrival, departure, adults, children, ages, channelId] = useWatch({
    control,
    name: ['arrival', 'departure', 'adults', 'children', 'childAges', 'channelId'],
  });
  const childAges = listKnownAges({ childAges: ages, children });
  return { unitId, arrival, departure, adults, children, childAges, channelId };
}
