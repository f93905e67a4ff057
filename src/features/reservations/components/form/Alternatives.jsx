import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStayQuote } from './StayQuoteProvider';
import {
  AlternativeCard,
  Column,
  Notice,
  QueryContent,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../../components';
import { playSelectionHaptic } from '../../../../device/haptics';
import { useAlternativesQuery } from '../../../../queries/availability';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { hasSurcharges } from '../../quoteLines';

/** Offers ways to take the stay of the form while no unit is free for it. */
export function Alternatives({ form, mutation }) {
  const { alternativeParams } = useStayQuote();
  const rooms = useWatch({ control: form.control, name: 'rooms' });
  if (rooms) return null;

  return (
    alternativeParams && (
      <AlternativeList form={form} mutation={mutation} params={alternativeParams} />
    )
  );
}

/** Leaves out the extras and the tax, which the channel and the children's ages change. */
function getIdentity({ kind, moves, parts }) {
  const stays = parts.map(({ unitId, arrival, totalPrice }) => [unitId, arrival, totalPrice]);
  return JSON.stringify([kind, moves, stays]);
}

function AlternativeList({ form, mutation, params }) {
  const { t } = useTranslation();
  const { chosenAlternative, chooseAlternative } = useStayQuote();
  const { currency } = useCurrentProperty();
  const alternativesQuery = useAlternativesQuery(params);
  const isChosen = (alternative) =>
    Boolean(chosenAlternative) && getIdentity(alternative) === getIdentity(chosenAlternative);

  function selectAlternative(alternative) {
    playSelectionHaptic();
    if (!mutation.isOutcomeUnknown) mutation.reset();
    if (alternative.kind === 'other_dates') {
      for (const name of ['arrival', 'departure', 'unitId']) {
        form.setValue(name, alternative[name], { shouldDirty: true });
      }
    } else if (alternative.kind === 'combination') {
      const rooms = alternative.parts.map(({ unitId, adults, children }) => ({
        unitId,
        adults,
        children,
      }));
      form.setValue('rooms', rooms, { shouldDirty: true });
    } else {
      chooseAlternative(alternative);
    }
  }

  function renderAlternatives(alternatives) {
    const offers = [...alternatives];
    // The choice stays in view when a refetch no longer lists it, because Save still sends it.
    if (chosenAlternative && !offers.some(isChosen)) offers.unshift(chosenAlternative);
    if (offers.length === 0) {
      return params.unitId ? null : (
        <Notice tint="amber" message={t('reservationForm.noFreeUnit')} />
      );
    }
    const title = t(`reservationForm.alternatives.${params.unitId ? 'extensionTitle' : 'title'}`);
    return (
      <Column role="radiogroup" aria-label={title} gap="sm">
        <Column>
          <Text variant="title">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('reservationForm.alternatives.message')}
          </Text>
        </Column>
        {offers.map((alternative, index) => (
          <AlternativeCard
            key={index}
            alternative={alternative}
            // The price of an extension is proposed once its alternative is chosen.
            currency={params.unitId ? undefined : currency}
            isSelected={isChosen(alternative)}
            onPress={() => selectAlternative(alternative)}
          />
        ))}
        {!params.unitId && offers.some(hasSurcharges) && (
          <Text variant="caption" color="textMuted">
            {t('reservationForm.wholePrices')}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <QueryContent
      query={alternativesQuery}
      skeleton={
        <Skeleton style={styles.skeleton}>
          <SkeletonCard rowCount={2} />
        </Skeleton>
      }
    >
      {renderAlternatives}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
