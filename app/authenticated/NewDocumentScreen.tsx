import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "~/components/common/Button";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Section } from "~/components/common/Section";
import { SegmentedControl } from "~/components/common/SegmentedControl";
import { Text } from "~/components/common/Text";
import { ConnectionNotice } from "~/components/documents/ConnectionNotice";
import { DownloadSheet } from "~/components/documents/DownloadSheet";
import { KindPicker } from "~/components/documents/KindPicker";
import { ScopePicker } from "~/components/documents/ScopePicker";
import { StartPositionPicker } from "~/components/documents/StartPositionPicker";
import { LABEL_STOCKS, MAX_DOCUMENT_PROP_COUNT } from "~/constants/documents";
import { useDocumentDownload } from "~/hooks/useDocumentDownload";
import { useProps } from "~/hooks/useOpenProduction";
import { useScopeOptions } from "~/hooks/useScopeOptions";
import { useIsOnline } from "~/hooks/useWaitingChanges";
import type { DocumentKind, PaperSize } from "~/types/documents";
import type { ScreenProps } from "~/types/navigation";
import { getDefaultPaperSize } from "~/utils/documentLocale";
import { getScopeFields, selectDocumentProps } from "~/utils/documentScope";

const PAPER_SIZES: readonly PaperSize[] = ["a4", "letter"];

export function NewDocumentScreen({ navigation, route }: ScreenProps<"NewDocument">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = useDocumentDownload();
  const scopeOptions = useScopeOptions(route.params?.propIds);
  const [kind, setKind] = useState<DocumentKind>("pull_list");
  const [scopeKey, setScopeKey] = useState(route.params?.warehouseId);
  const [paperSize, setPaperSize] = useState(getDefaultPaperSize);
  const [startPosition, setStartPosition] = useState(1);

  const scopeOption = scopeOptions.find(({ key }) => key === scopeKey) ?? scopeOptions[0];
  const documentProps = selectDocumentProps(useProps(), kind, scopeOption.scope);
  const count = documentProps.length;
  const isLabels = kind === "labels";
  const stock = LABEL_STOCKS[paperSize];

  function getSummary(): string {
    if (count === 0) return t(`documents.kinds.${kind}.empty`);
    if (count > MAX_DOCUMENT_PROP_COUNT) {
      return t("documents.new.tooManyProps", { propCount: count, max: MAX_DOCUMENT_PROP_COUNT });
    }
    const propCountText = t("common.propCount", { count });
    if (!isLabels) return propCountText;
    const sheetCount = Math.ceil((startPosition - 1 + count) / stock.labelCount);
    return `${propCountText} · ${t("documents.new.sheetCount", { count: sheetCount })}`;
  }

  function changePaperSize(value: PaperSize): void {
    setPaperSize(value);
    setStartPosition(1);
  }

  function createDocument(): void {
    const scopeFields = getScopeFields(scopeOption.scope, documentProps);
    const request = { kind, paperSize, labelStock: stock.name, startPosition, ...scopeFields };
    download.startDocument(request, scopeOption.name);
  }

  const footer = (
    <>
      <ConnectionNotice />
      <Text
        accessibilityLiveRegion="polite"
        variant="bodySmall"
        color="onSurfaceVariant"
        style={styles.summary}
      >
        {getSummary()}
      </Text>
      <Button
        label={t("documents.new.create")}
        isDisabled={!isOnline || count === 0 || count > MAX_DOCUMENT_PROP_COUNT}
        onPress={createDocument}
      />
    </>
  );

  return (
    <Screen title={t("documents.new.title")} leading="close">
      <ScrollBody footer={footer}>
        <KindPicker value={kind} onChange={setKind} />
        <Section title={t("documents.new.scope")}>
          <ScopePicker options={scopeOptions} selectedOption={scopeOption} onSelect={setScopeKey} />
        </Section>
        <Section title={t("documents.new.paper")}>
          <SegmentedControl
            label={t("documents.new.paper")}
            segments={PAPER_SIZES.map((value) => ({
              value,
              label: t(`documents.new.${isLabels ? "labelStocks" : "paperSizes"}.${value}`),
            }))}
            value={paperSize}
            onChange={changePaperSize}
          />
        </Section>
        {isLabels && (
          <Section title={t("documents.new.startPosition")}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t("documents.new.startPositionHelp")}
            </Text>
            <StartPositionPicker
              labelCount={stock.labelCount}
              propCount={count}
              value={startPosition}
              onChange={setStartPosition}
            />
          </Section>
        )}
      </ScrollBody>
      {download.state.status !== "idle" && (
        <DownloadSheet
          state={download.state}
          onClose={
            download.state.status === "done" ? () => navigation.popTo("Documents") : download.reset
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: "center" },
});
