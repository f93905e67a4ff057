from fastapi import APIRouter

from keyrack.feeds.routes import connections, events, export

router = APIRouter(tags=["calendar feeds"])
router.include_router(connections.router)
router.include_router(events.router)
router.include_router(export.router)
