import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderReservationScreen, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { Button } from '../../../components';
import { useReservationActions } from '../hooks/useReservationActions';

/** Starts the action `methodName` from a screen that knows only the reservation's id. */
export async function startAction(methodName, fields) {
  function ActionScreen({ route }) {
    const actions = useReservationActions();
    const reservation = { id: route.params.reservationId };
    return (
      <>
        <Button label="Start" onPress={() => actions[methodName](reservation)} />
        {actions.sheets}
      </>
    );
  }
  await renderReservationScreen(ActionScreen, fields);
  await pressControl('button', 'Start');
}

export const mockAction = (action, status, body) =>
  apiMock.onPost(`${RESERVATION_URL}/${action}`).reply(status, body);
export const listActionBodies = (action) =>
  listRequestBodies('post', `${RESERVATION_URL}/${action}`);
