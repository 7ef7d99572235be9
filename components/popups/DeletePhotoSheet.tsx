import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { DeletePropSheet } from "~/components/popups/DeletePropSheet";
import { MessageSheet } from "~/components/popups/MessageSheet";
import { useMembership } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import type { Photo, Prop } from "~/types/entities";
import { canDeleteProp } from "~/utils/permissions";

interface DeletePhotoSheetProps {
  prop: Prop;
  photo: Photo;
  onClose: () => void;
}

/** Deletes `photo`, unless it is the prop's last one. */
export function DeletePhotoSheet({ prop, photo, onClose }: DeletePhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const membership = useMembership();

  if (prop.photos.some(({ id }) => id !== photo.id)) {
    return (
      <ConfirmSheet
        isDestructive
        title={t("propDetail.deletePhoto.title")}
        message={t("propDetail.deletePhoto.message")}
        confirmLabel={t("propDetail.deletePhoto.action")}
        onConfirm={() => getSyncEngine().deletePhoto(productionId, photo.id)}
        onClose={onClose}
      />
    );
  }

  if (canDeleteProp(membership, prop))
    return <DeletePropSheet isLastPhoto prop={prop} onClose={onClose} />;

  return (
    <MessageSheet
      title={t("propDetail.lastPhoto.title")}
      message={t("propDetail.lastPhoto.addAnother")}
      onClose={onClose}
    />
  );
}
