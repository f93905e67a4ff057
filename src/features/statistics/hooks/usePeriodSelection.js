import { useState } from 'react';

import { useToday } from '../../properties/hooks/useToday';
import { buildPresetPeriods } from '../periods';

/** `mode` is "thisMonth", "lastMonth" or "custom". The two months follow the property's date. */
export function usePeriodSelection() {
  const today = useToday();
  const [{ mode, customPeriod }, setSelection] = useState({ mode: 'thisMonth' });
  return {
    mode,
    period: customPeriod ?? buildPresetPeriods(today)[mode],
    selectMonth: (monthMode) => setSelection({ mode: monthMode }),
    selectCustomPeriod: (period) => setSelection({ mode: 'custom', customPeriod: period }),
  };
}
