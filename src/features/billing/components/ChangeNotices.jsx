import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { describeVoid } from '../billTexts';

/** True if `mutation` can be the cause of a change in the refetched data. */
export function mayHaveSaved({ isPending, isSuccess, isOutcomeUnknown }) {
  return isPending || isSuccess || isOutcomeUnknown;
}

/** Shows `message` while `value` differs from the first one, unless `mutations` changed it. */
export function ChangeNotice({ value, message, mutations }) {
  const [initialValue] = useState(value);
  if (value === initialValue || mutations.some(mayHaveSaved)) return null;
  return <Notice tint="amber" message={message} />;
}

/** Says who voided `record`. `recordKind` is "charge", "payment" or "refund". */
export function VoidNotice({ recordKind, record }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  return (
    <Notice
      tint="amber"
      title={t(`bill.void.results.${recordKind}`)}
      message={describeVoid(record, timeZone)}
    />
  );
}
