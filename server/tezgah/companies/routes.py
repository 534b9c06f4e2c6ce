from typing import Any

from flask_smorest import Blueprint

from tezgah.companies import services
from tezgah.companies.schemas import CompanyCreationSchema, CompanySchema, ProfileSchema
from tezgah.core.access import require_admin, require_member, require_user
from tezgah.core.context import get_member, get_user_session
from tezgah.core.identity import Company

blueprint = Blueprint("companies", __name__)


@blueprint.post("/companies")
@require_user
@blueprint.arguments(CompanyCreationSchema())
@blueprint.response(201, CompanySchema)
def create_company(values: dict[str, Any]) -> Company:
    return services.create_company(**values)


@blueprint.get("/company")
@require_member
@blueprint.response(200, CompanySchema)
def get_company() -> Company:
    return get_member().company


@blueprint.patch("/company")
@require_admin
@blueprint.arguments(CompanySchema())
@blueprint.response(200, CompanySchema)
def update_company(values: dict[str, Any]) -> Company:
    return services.update_company(**values)


@blueprint.get("/me")
@require_user
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, Any]:
    return services.get_profile(get_user_session().user)
