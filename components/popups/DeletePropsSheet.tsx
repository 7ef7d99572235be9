import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { MessageSheet } from "~/components/popups/MessageSheet";
import { useMembership } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Prop } from "~/types/entities";
import { canDeleteProp } from "~/utils/permissions";
import { getPropTitle } from "~/utils/propTitle";

interface DeletePropsSheetProps {
  props: readonly Prop[];
  onDeleted: () => void;
  onClose: () => void;
}

const MAX_LISTED_TITLE_COUNT = 3;
/** Longer titles would push the buttons off a small screen, so only the first is listed. */
const MAX_LISTED_CHARACTER_COUNT = 80;

function listTitles(props: readonly Prop[]): string[] {
  const titles = props.slice(0, MAX_LISTED_TITLE_COUNT).map((prop) => getPropTitle(prop));
  return titles.join("").length > MAX_LISTED_CHARACTER_COUNT ? titles.slice(0, 1) : titles;
}

/** Confirms deleting those of `props` that the user may delete, and names the others. */
export function DeletePropsSheet({
  props,
  onDeleted,
  onClose,
}: DeletePropsSheetProps): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const membership = useMembership();
  const deletableProps = props.filter((prop) => canDeleteProp(membership, prop));
  const keptProps = props.filter((prop) => !canDeleteProp(membership, prop));
  const count = deletableProps.length;

  function describeProps(textKey: "message" | "kept", listedProps: Prop[]): string {
    if (listedProps.length === 0) return "";
    const listedTitles = listTitles(listedProps);
    const titles = listedTitles.map((title) => t("props.delete.quotedTitle", { title })).join(", ");
    const remainingCount = listedProps.length - listedTitles.length;
    return t(`props.delete.${textKey}`, {
      count: listedProps.length,
      titles:
        remainingCount > 0 ? t("props.delete.titlesAndMore", { titles, remainingCount }) : titles,
    });
  }

  async function deleteProps(): Promise<void> {
    await getSyncEngine().deleteProps(
      productionId,
      deletableProps.map((prop) => prop.id),
    );
    showToast({ message: t("props.delete.done", { count }) });
    onDeleted();
  }

  const keptMessage = describeProps("kept", keptProps);
  if (count === 0) {
    return (
      <MessageSheet
        title={t("props.delete.notAllowedTitle")}
        message={keptMessage}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t("props.delete.title", { count })}
      message={`${describeProps("message", deletableProps)}\n\n${keptMessage}`.trim()}
      confirmLabel={t("props.delete.confirm", { count })}
      onConfirm={deleteProps}
      onClose={onClose}
    />
  );
}
