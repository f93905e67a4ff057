from keyrack.core.context import AppContext


class BorrowedPoolContext(AppContext):
    """A new context on the engines of `lender`.

    Opening connections and compiling statements for a new engine takes longer than most tests.
    """

    def __init__(self, settings, runtime, lender):
        super().__init__(settings, runtime, lender.event_handlers)
        self.engine = lender.engine
        self.session_factory.configure(bind=lender.engine)
        self.autonomous_engine = lender.autonomous_engine

    async def close_connections(self):
        """Keep one connection for each engine, so that all workers fit in `max_connections`."""
        if any(engine.pool.checkedin() > 1 for engine in (self.engine, self.autonomous_engine)):
            await super().close_connections()
