import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoStackCard } from "~/components/capture/PhotoStackCard";
import { SaveProgressBar } from "~/components/capture/SaveProgressBar";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import { useScreenBackHandler } from "~/hooks/useScreenBackHandler";
import { useServices } from "~/hooks/useServices";
import type { DraftPhoto, SaveProgress } from "~/types/capture";

interface SavingStepProps {
  photos: DraftPhoto[];
  /** Null for the moment between the last photo and the next step. */
  progress: SaveProgress | null;
}

export function SavingStep({ photos, progress }: SavingStepProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  // Saved photos leave the draft one by one; the card keeps showing the first ones.
  const [photoUris] = useState(() => photos.map((photo) => files.getUri(photo.fileName)));
  const photoCount = Math.min(photoUris.length, MAX_BATCH_PHOTO_COUNT);
  useScreenBackHandler(() => undefined);

  return (
    <Screen leading="none" title={t("capture.title")}>
      <ScrollBody>
        <PhotoStackCard photoUris={photoUris} title={t("capture.saving.title")}>
          <SaveProgressBar {...(progress ?? { photoIndex: photoCount - 1, photoCount })} />
        </PhotoStackCard>
      </ScrollBody>
    </Screen>
  );
}
