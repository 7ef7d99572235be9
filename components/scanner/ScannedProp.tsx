import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "~/components/common/Button";
import { PropPhoto } from "~/components/common/PropPhoto";
import { StatusPill } from "~/components/common/StatusPill";
import { Text } from "~/components/common/Text";
import { ScanResultRow } from "~/components/scanner/ScanResultRow";
import { useProp, useWarehouse } from "~/hooks/useOpenProduction";
import type { PropScanResult } from "~/hooks/useScanner";
import { showErrorToast } from "~/hooks/useToastStore";
import { getPropTitle } from "~/utils/propTitle";

interface ScannedPropProps {
  result: PropScanResult;
  onReturn: (propId: string) => void;
}

export function ScannedProp({ result, onReturn }: ScannedPropProps): ReactElement | null {
  const { t } = useTranslation();
  const prop = useProp(result.propId);
  const warehouse = useWarehouse(prop?.warehouseId ?? null);
  if (!prop) return null;

  function getWarning(): string | null {
    if (result.type === "alreadyBack") return t("scanner.alreadyBack");
    if (result.type !== "otherWarehouse") return null;
    return warehouse
      ? t("scanner.otherWarehouse", { name: warehouse.name })
      : t("scanner.noWarehouse");
  }

  function renderAction(): ReactElement | null {
    if (result.type === "otherWarehouse") {
      const label = t("scanner.returnAnyway");
      return <Button variant="secondary" label={label} onPress={() => onReturn(result.propId)} />;
    }
    const undo = "undo" in result && result.undo;
    if (!undo) return null;
    const label = t("common.undo");
    return <Button variant="text" label={label} onPress={() => undo().catch(showErrorToast)} />;
  }

  const warning = getWarning();
  return (
    <ScanResultRow
      picture={<PropPhoto photo={prop.photos[0]} style={styles.photo} />}
      title={getPropTitle(prop)}
      announcement={warning ?? t(`common.status.${prop.status}`)}
      action={renderAction()}
      hasLongAction={result.type === "otherWarehouse"}
    >
      {warning === null ? (
        <StatusPill status={prop.status} />
      ) : (
        <Text variant="labelMedium" color="link">
          {warning}
        </Text>
      )}
    </ScanResultRow>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
