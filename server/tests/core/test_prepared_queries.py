from uuid import uuid4

import pytest
from sqlalchemy import Integer, bindparam, literal, select, text

from keyrack.core.prepared_queries import execute_prepared
from keyrack.main import JOBS
from keyrack.models.units import Unit

SUM_QUERY = select(bindparam("addend", type_=Integer) + 40)
STATEMENTS_QUERY = text("SELECT statement FROM pg_prepared_statements")


@pytest.fixture
def run_in_session(run_job):
    def run_operation(operation):
        async def open_session(context):
            async with context.session_factory() as session:
                return await operation(session)

        return run_job(open_session)

    return run_operation


def test_prepared_statement_has_only_the_required_parameters(run_in_session):
    async def list_statements(session):
        await execute_prepared(session, SUM_QUERY, {"addend": 2})
        return (await session.scalars(STATEMENTS_QUERY)).all()

    assert "SELECT $1::INTEGER + 40 AS anon_1" in run_in_session(list_statements)


def test_property_id_is_hidden_from_the_planner(run_in_session):
    query = select(Unit.name).where(Unit.property_id == bindparam("property_id"))

    async def list_statements(session):
        await execute_prepared(session, query, {"property_id": uuid4()})
        return (await session.scalars(STATEMENTS_QUERY)).all()

    assert "unit.property_id = (SELECT $1::UUID" in "".join(run_in_session(list_statements))


def test_later_query_is_not_prepared(run_in_session):
    async def list_statements(session):
        await execute_prepared(session, SUM_QUERY, {"addend": 2})
        await session.execute(text("SELECT 'later'"))
        return (await session.scalars(STATEMENTS_QUERY)).all()

    assert "SELECT 'later'" not in run_in_session(list_statements)


def test_query_runs_again_after_a_rollback(run_in_session):
    async def calculate_sum(session):
        await execute_prepared(session, SUM_QUERY, {"addend": 1})
        await session.rollback()
        return (await execute_prepared(session, SUM_QUERY, {"addend": 2})).scalar_one()

    assert run_in_session(calculate_sum) == 42


def test_inlined_text_keeps_its_special_characters(run_in_session):
    expected = "50% of 'x': y"

    async def load_constant(session):
        return (await execute_prepared(session, select(literal(expected)), {})).scalar_one()

    assert run_in_session(load_constant) == expected


def test_idle_jobs_keep_the_prepared_statements(run_in_session, run_job):
    async def prepare_sum(session):
        await execute_prepared(session, SUM_QUERY, {"addend": 2})
        await session.commit()

    async def list_statements(session):
        return (await session.scalars(STATEMENTS_QUERY)).all()

    run_in_session(prepare_sum)

    for job in JOBS:
        run_job(job.run)

    assert "SELECT $1::INTEGER + 40 AS anon_1" in run_in_session(list_statements)
