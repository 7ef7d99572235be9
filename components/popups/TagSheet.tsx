import type { ReactElement } from "react";

import type { SelectionProps } from "~/components/popups/OptionSheet";
import { TagOptionSheet } from "~/components/popups/TagOptionSheet";
import { useActors, useDecors, useMembership } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { canManageProduction } from "~/utils/permissions";

interface TagSheetProps extends SelectionProps<string | null> {
  kind: "decor" | "actor";
}

/** Picks a decor or an actor of the open production. A Manager or Admin can also type a new one. */
export function TagSheet({ kind, ...selectionProps }: TagSheetProps): ReactElement {
  const productionId = useProductionId();
  const canCreate = canManageProduction(useMembership());
  const tags = { decor: useDecors(), actor: useActors() }[kind];

  return (
    <TagOptionSheet
      kind={kind}
      productionId={productionId}
      tags={tags}
      canCreate={canCreate}
      {...selectionProps}
    />
  );
}
