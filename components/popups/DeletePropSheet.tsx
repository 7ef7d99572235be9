import { useNavigation, StackActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Prop } from "~/types/entities";
import { getPropTitle } from "~/utils/propTitle";
import { truncateName } from "~/utils/truncateName";

interface DeletePropSheetProps {
  prop: Prop;
  /** Opened from the viewer, in place of deleting the prop's only photo. */
  isLastPhoto?: boolean;
  onClose: () => void;
}

/** Deletes `prop` and leaves its screens. */
export function DeletePropSheet({
  prop,
  isLastPhoto = false,
  onClose,
}: DeletePropSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productionId = useProductionId();
  const title = truncateName(getPropTitle(prop));

  async function deleteProp(): Promise<void> {
    await getSyncEngine().deleteProps(productionId, [prop.id]);
    navigation.dispatch(StackActions.pop(isLastPhoto ? 2 : 1));
    showToast({ message: t("propDetail.deleteProp.done", { title }) });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={
        isLastPhoto ? t("propDetail.lastPhoto.title") : t("propDetail.deleteProp.title", { title })
      }
      message={
        isLastPhoto
          ? t("propDetail.lastPhoto.message", { title })
          : t("propDetail.deleteProp.message", { count: prop.photos.length })
      }
      confirmLabel={t(
        isLastPhoto ? "propDetail.lastPhoto.deleteInstead" : "propDetail.deleteProp.action",
      )}
      onConfirm={deleteProp}
      onClose={onClose}
    />
  );
}
