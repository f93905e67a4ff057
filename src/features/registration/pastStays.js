import { confirmAction } from '../../components';
import { i18n } from '../../i18n';

/** If `sendChange({ changePastStays })` is refused because of past stays, asks and repeats it. */
export async function sendWithPastStaysConfirmation(sendChange) {
  try {
    return await sendChange({ changePastStays: false });
  } catch (error) {
    if (error.code !== 'past_stays_affected') throw error;
    const isConfirmed = await confirmAction({
      icon: 'history',
      title: i18n.t('touristTax.pastStays.question', { count: error.details.stayCount }),
      message: i18n.t('touristTax.pastStays.message'),
      confirmLabel: i18n.t('touristTax.pastStays.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) throw error;
    return sendChange({ changePastStays: true });
  }
}
