import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { Card } from "~/components/common/Card";

const COLLAPSED_ROW_COUNT = 5;

/** Shows the first few of `rows` until expanded, which keeps later sections within reach. */
export function CollapsibleCard({ rows }: { rows: readonly ReactElement[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one row, so hiding a single row gains nothing.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <Card>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="text"
          label={t("settings.showAll", { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
