import type { DocumentKind, DocumentRequest, DocumentScope } from "~/types/documents";
import type { Prop } from "~/types/entities";

const SCOPE_FIELDS = { warehouse: "warehouseId", decor: "decorId", actor: "actorId" } as const;

function createScopeFilter(scope: DocumentScope): (prop: Prop) => boolean {
  if (scope.type === "production") return () => true;
  if (scope.type === "selection") {
    const selectedIds = new Set(scope.propIds);
    return (prop) => selectedIds.has(prop.id);
  }
  return (prop) => prop[SCOPE_FIELDS[scope.type]] === scope.id;
}

/** Returns the props that the server prints in a document of `kind` for `scope`. */
export function selectDocumentProps(
  props: readonly Prop[],
  kind: DocumentKind,
  scope: DocumentScope,
): Prop[] {
  return props.filter(createScopeFilter(scope)).filter((prop) => {
    if (kind === "loss_report") return prop.status === "missing" || prop.isDamaged;
    return kind === "return_sheet" || scope.type === "selection" || prop.status !== "returned";
  });
}

/** Returns the request fields for `scope`. A selection is narrowed to `documentProps`. */
export function getScopeFields(
  scope: DocumentScope,
  documentProps: readonly Prop[],
): Pick<DocumentRequest, "warehouseId" | "decorId" | "actorId" | "propIds"> {
  if (scope.type === "production") return {};
  if (scope.type === "selection") return { propIds: documentProps.map((prop) => prop.id) };
  return { [SCOPE_FIELDS[scope.type]]: scope.id };
}
