from typing import Any

from flask_smorest import Blueprint

from tezgah.core.access import require_member
from tezgah.scan import services
from tezgah.scan.schemas import ScanQuerySchema, ScanResultSchema

blueprint = Blueprint("scan", __name__)


@blueprint.get("/scan")
@require_member
@blueprint.arguments(ScanQuerySchema(), location="query")
@blueprint.response(200, ScanResultSchema)
def resolve_code(query: dict[str, Any]) -> services.ScanResult:
    """The record of a QR value, a product or machine code, or a document number.

    404 for an unknown or another company's value; 403 without the record's module.
    refType decides between a product and a machine that share a code.
    lookup=true returns a product to any member, for selecting it in a form.
    """
    return services.resolve_code(**query)
