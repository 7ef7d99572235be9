import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { clamp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AddPhotos } from "~/components/capture/AddPhotos";
import { DeferredMount } from "~/components/common/DeferredMount";
import { ActionSheet } from "~/components/popups/ActionSheet";
import { DeletePropSheet } from "~/components/popups/DeletePropSheet";
import { TextPromptSheet } from "~/components/popups/TextPromptSheet";
import { LossAndDamage } from "~/components/propDetail/LossAndDamage";
import { PhotoGallery } from "~/components/propDetail/PhotoGallery";
import { PropDetailBar } from "~/components/propDetail/PropDetailBar";
import { PropFields } from "~/components/propDetail/PropFields";
import { PropHeading } from "~/components/propDetail/PropHeading";
import { PropHistory } from "~/components/propDetail/PropHistory";
import { PropNote } from "~/components/propDetail/PropNote";
import { StatusSelector } from "~/components/propDetail/StatusSelector";
import { UnavailableProp } from "~/components/propDetail/UnavailableProp";
import { MAX_PROP_NAME_LENGTH } from "~/constants/limits";
import { MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useBottomBarRegistration } from "~/hooks/useBottomBarStore";
import { useBottomClearance } from "~/hooks/useBottomClearance";
import { useMembership, useProduction, useProp } from "~/hooks/useOpenProduction";
import { usePropEditor } from "~/hooks/usePropEditor";
import type { PropChanges } from "~/types/entities";
import type { ScreenProps } from "~/types/navigation";
import { canDeleteProp } from "~/utils/permissions";
import { getPropTitle } from "~/utils/propTitle";
import { validateText } from "~/utils/textValidation";

type Popup = "menu" | "rename" | "addPhotos" | "delete";

/** Gives the gallery 42% of a phone's height, and more on a tablet, where that would crop a 4:3 photo. */
function getGalleryHeight({ width, height }: { width: number; height: number }): number {
  return Math.round(clamp(width * 0.75, height * 0.42, height * 0.55));
}

export function PropDetailScreen({ navigation, route }: ScreenProps<"PropDetail">): ReactElement {
  const { t } = useTranslation();
  const { propId } = route.params;
  const styles = useStyles();
  const galleryHeight = getGalleryHeight(useWindowDimensions());
  const paddingBottom = useBottomClearance();
  useBottomBarRegistration(useSafeAreaInsets().bottom + spacing.sm);
  const prop = useProp(propId);
  const production = useProduction();
  const membership = useMembership();
  const editProps = usePropEditor();
  const [popup, setPopup] = useState<Popup | null>(null);
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);

  if (!prop || !production) return <UnavailableProp />;

  const editProp = (changes: PropChanges): Promise<void> => editProps([propId], changes);
  const closePopup = (): void => setPopup(null);

  return (
    <View style={styles.screen}>
      <PropDetailBar
        title={getPropTitle(prop)}
        isOverPhoto={isPhotoVisible}
        onOpenMenu={() => setPopup("menu")}
      />
      <ScrollView
        contentContainerStyle={{ paddingBottom }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPhotoVisible(nativeEvent.contentOffset.y < galleryHeight / 2)
        }
      >
        <View style={[styles.gallery, { height: galleryHeight }]}>
          <PhotoGallery
            photos={prop.photos}
            height={galleryHeight}
            onOpenPhoto={(photoIndex) => navigation.navigate("PhotoViewer", { propId, photoIndex })}
            onAddPhotos={() => setPopup("addPhotos")}
          />
        </View>
        <View style={styles.content}>
          <PropHeading prop={prop} onRename={() => setPopup("rename")} />
          <StatusSelector status={prop.status} onChange={(status) => editProp({ status })} />
          <PropFields prop={prop} onEdit={editProp} />
          {/* These start near a phone's bottom edge. */}
          <DeferredMount>
            <PropNote prop={prop} onEdit={() => navigation.navigate("NoteEditor", { propId })} />
            <LossAndDamage prop={prop} currency={production.currency} onEdit={editProp} />
            <PropHistory prop={prop} />
          </DeferredMount>
        </View>
      </ScrollView>

      {popup === "menu" && (
        <ActionSheet
          title={getPropTitle(prop)}
          onClose={closePopup}
          actions={[
            {
              icon: "image-plus-outline",
              title: t("propDetail.photos.add"),
              onPress: () => setPopup("addPhotos"),
            },
            {
              icon: "printer-outline",
              title: t("propDetail.createDocument"),
              onPress: () => navigation.navigate("NewDocument", { propIds: [propId] }),
            },
            canDeleteProp(membership, prop) && {
              icon: "delete-outline",
              title: t("propDetail.deleteProp.action"),
              isDestructive: true,
              onPress: () => setPopup("delete"),
            },
          ]}
        />
      )}
      {popup === "rename" && (
        <TextPromptSheet
          title={t("propDetail.rename")}
          field={{ label: t("propDetail.name") }}
          initialText={prop.name}
          submitLabel={t("common.save")}
          validate={(name) => validateText(name, { maxLength: MAX_PROP_NAME_LENGTH })}
          onSubmit={(name) => editProp({ name })}
          onClose={closePopup}
        />
      )}
      {popup === "addPhotos" && <AddPhotos propId={propId} onClose={closePopup} />}
      {popup === "delete" && <DeletePropSheet prop={prop} onClose={closePopup} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gallery: { backgroundColor: colors.surfaceVariant },
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.lg,
  },
}));
