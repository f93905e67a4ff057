from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from keyrack.api.common.access import PUBLIC
from keyrack.core.database import CONNECTION_ERRORS
from keyrack.core.errors import UnauthorizedError
from keyrack.messaging.live_updates.schemas import CloseCode
from keyrack.messaging.live_updates.sockets import serve_socket

router = APIRouter()


@router.websocket("/live-updates", dependencies=[PUBLIC])
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(websocket, websocket.app.state.broadcast_listener)
        except UnauthorizedError:
            close_code = CloseCode.UNAUTHORIZED
        except ValidationError:
            close_code = CloseCode.INVALID_MESSAGE
        except TimeoutError:
            close_code = CloseCode.AUTHENTICATION_TIMEOUT
        except CONNECTION_ERRORS:
            close_code = CloseCode.TRY_AGAIN_LATER
        await websocket.close(close_code)
