import { useState } from 'react';

import { useToday } from '../../properties/hooks/useToday';

/** While `date` is today, it moves on with `today` at the property's midnight. */
export function usePickedDate() {
  const today = useToday();
  const [otherDate, setOtherDate] = useState(null);
  if (otherDate === today) setOtherDate(null);
  return { today, date: otherDate ?? today, pickDate: setOtherDate };
}
