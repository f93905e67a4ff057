"""Why a report was not accepted. The app explains each problem in the user's language."""

from dataclasses import dataclass

from keyrack.models.guests import RegistrationProblem

ERROR_CODES_BY_PROBLEM = {
    RegistrationProblem.WRONG_CREDENTIALS: ["413"],
    RegistrationProblem.CERTIFICATE_EXPIRED: ["41300"],
    RegistrationProblem.CERTIFICATE_REFUSED: ["41398", "41399"],
    RegistrationProblem.FACILITY_REFUSED: ["41397", "4131", "4132", "4140"],
    RegistrationProblem.SERVICE_UNAVAILABLE: ["500"],
    RegistrationProblem.UNCONFIRMED: ["41395"],
    RegistrationProblem.SERIAL_NUMBER_TAKEN: ["4142"],
    RegistrationProblem.INVALID_FIRST_NAME: ["4134"],
    RegistrationProblem.INVALID_LAST_NAME: ["4135"],
    RegistrationProblem.INVALID_BIRTH_DATE: ["4136", "4137"],
    RegistrationProblem.UNSUPPORTED_SEX: ["41330"],
    RegistrationProblem.INVALID_NATIONALITY: ["4138"],
    RegistrationProblem.INVALID_DOCUMENT_TYPE: ["4139"],
    RegistrationProblem.INVALID_DOCUMENT_NUMBER: ["41391"],
    RegistrationProblem.INVALID_STAY_DATES: ["41328", "41392", "4145", "4146"],
    RegistrationProblem.INVALID_TAX_CATEGORY: ["41393", "4143"],
    RegistrationProblem.INVALID_TAX_RATE: ["41394", "4147"],
    RegistrationProblem.MONTHLY_REPORT_MISSING: ["41322"],
    RegistrationProblem.INVALID_REPORT_PERIOD: ["41302", "41323", "41324"],
    RegistrationProblem.INVALID_EXTRA_BED_COUNT: ["41325"],
    RegistrationProblem.INVALID_OPEN_DAY_COUNT: ["41326", "41327"],
    RegistrationProblem.INVALID_SOLD_NIGHT_COUNT: ["41329", "4141"],
}
PROBLEMS_BY_ERROR_CODE = {
    code: problem for problem, codes in ERROR_CODES_BY_PROBLEM.items() for code in codes
}

# These problems fail every request of a property until its RegistrationAccount is changed.
ACCOUNT_PROBLEMS = (
    RegistrationProblem.WRONG_CREDENTIALS,
    RegistrationProblem.CERTIFICATE_EXPIRED,
    RegistrationProblem.CERTIFICATE_REFUSED,
    RegistrationProblem.FACILITY_REFUSED,
)

# After these, the service may or may not have stored the row.
INCONCLUSIVE_PROBLEMS = (RegistrationProblem.SERVICE_UNAVAILABLE, RegistrationProblem.UNCONFIRMED)


@dataclass(frozen=True)
class Failure:
    """With `error_code`, `message` is the service's own text."""

    problem: RegistrationProblem
    message: str
    error_code: str | None = None
