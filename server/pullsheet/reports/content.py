"""Builds the JSON data that the Typst templates lay out. All text leaves here formatted."""

from collections import defaultdict
from decimal import Decimal

from pullsheet.reports.localization import Localizer
from pullsheet.reports.records import DocumentSource, MarkRecord, PropRecord, WarehouseRecord
from pullsheet.reports.schemas import DocumentKind

TemplateData = dict[str, object]


def group_by_warehouse(
    props: list[PropRecord],
) -> list[tuple[WarehouseRecord | None, list[PropRecord]]]:
    """Return the props per warehouse, by warehouse name, with unassigned props last."""
    groups: defaultdict[WarehouseRecord | None, list[PropRecord]] = defaultdict(list)
    for prop in props:
        groups[prop.warehouse].append(prop)
    return sorted(
        groups.items(),
        key=lambda group: (group[0] is None, group[0].name.casefold() if group[0] else ""),
    )


class ContentBuilder:
    def __init__(self, source: DocumentSource, localizer: Localizer) -> None:
        self.source = source
        self.localizer = localizer

    def build_document(self, kind: DocumentKind) -> TemplateData:
        groups = group_by_warehouse(self.source.props)
        return {
            "strings": self.localizer.strings,
            "title": self.localizer.translate(kind),
            "production": self.source.production_name,
            "scope": self.source.scope_name,
            "created": self.localizer.format_datetime(self.source.created_at),
            "time_zone": self.localizer.time_zone.key,
            "totals": self._build_totals(self.source.props),
            "groups": [self._build_group(warehouse, props) for warehouse, props in groups],
        }

    def _build_group(
        self, warehouse: WarehouseRecord | None, props: list[PropRecord]
    ) -> TemplateData:
        details = [warehouse.address, warehouse.contact_phone] if warehouse else []
        if warehouse and warehouse.due_date:
            due_text = self.localizer.format_date(warehouse.due_date)
            details.append(self.localizer.translate("due_on", date=due_text))
        return {
            "name": warehouse.name if warehouse else self.localizer.translate("unassigned"),
            "details": details,
            "totals": self._build_totals(props),
            "props": [self._build_prop(prop) for prop in props],
        }

    def _build_totals(self, props: list[PropRecord]) -> TemplateData:
        values = [prop.replacement_value for prop in props if prop.replacement_value is not None]
        return {
            "props": self.localizer.translate_count("prop_count", len(props)),
            "returned": sum(prop.status == "returned" for prop in props),
            "missing": sum(prop.status == "missing" for prop in props),
            "damaged": sum(prop.is_damaged for prop in props),
            "unvalued": len(props) - len(values),
            "value": self._format_value(sum(values, Decimal(0)) if values else None),
        }

    def _build_prop(self, prop: PropRecord) -> TemplateData:
        localizer = self.localizer
        return {
            "id": str(prop.id),
            "number": prop.serial_number,
            "name": prop.name,
            "status": prop.status,
            "is_damaged": prop.is_damaged,
            "assignments": [name for name in (prop.decor_name, prop.actor_name) if name],
            "location": prop.current_location,
            "note": prop.note,
            "due": prop.due_date
            and localizer.translate("due_on", date=localizer.format_date(prop.due_date)),
            "returned": prop.returned_at and localizer.format_datetime(prop.returned_at),
            "value": self._format_value(prop.replacement_value),
            "missing_mark": self._format_mark(prop.missing_mark),
            "damage_mark": self._format_mark(prop.damage_mark),
        }

    def _format_value(self, value: Decimal | None) -> str | None:
        return None if value is None else self.localizer.format_money(value, self.source.currency)

    def _format_mark(self, mark: MarkRecord | None) -> str | None:
        if mark is None:
            return None
        return self.localizer.translate(
            "marked_by",
            name=mark.user_name or self.localizer.translate("former_member"),
            date=self.localizer.format_datetime(mark.occurred_at),
        )
