import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "~/components/common/ListRow";
import { Sheet } from "~/components/popups/Sheet";

export type SheetAction = ListRowProps & { onPress: () => void };

interface ActionSheetProps {
  title: string;
  /** `false` entries are skipped, so that callers can write `isAllowed && action`. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A menu or a short choice. It calls `onClose`, then the pressed action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet hasRows title={title} onClose={onClose}>
      {actions.map(
        (action, index) =>
          action && (
            <ListRow
              key={index}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
