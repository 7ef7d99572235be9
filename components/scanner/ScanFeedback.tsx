import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { ScannedProp } from "~/components/scanner/ScannedProp";
import { ScanNotice } from "~/components/scanner/ScanNotice";
import { useProductions } from "~/hooks/useProductions";
import type { ScanMode, ScanResult } from "~/hooks/useScanner";
import { showProduction } from "~/utils/navigation";

interface ScanFeedbackProps {
  mode: ScanMode;
  result: ScanResult | null;
  onReturn: (propId: string) => void;
}

/** Shows what the last scan did, or what a scan will do. */
export function ScanFeedback({ mode, result, onReturn }: ScanFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const productions = useProductions();

  if (result === null) {
    const message = t(`scanner.hints.${mode}`);
    return <ScanNotice icon="qrcode-scan" title={t("scanner.hintTitle")} message={message} />;
  }
  switch (result.type) {
    case "unknownCode":
    case "unknownLabel":
      return (
        <ScanNotice
          isWarning
          icon="qrcode-remove"
          title={t(`scanner.${result.type}.title`)}
          message={t(`scanner.${result.type}.message`)}
        />
      );
    case "otherProduction": {
      const { productionId, propId } = result;
      const name = productions?.find(({ id }) => id === productionId)?.name;
      const openProp = () =>
        showProduction(productionId, { name: "PropDetail", params: { propId } });
      return (
        <ScanNotice
          isWarning
          icon="movie-open-outline"
          title={t("scanner.otherProduction.title")}
          message={t("scanner.otherProduction.message", { name })}
          action={<Button variant="text" label={t("scanner.open")} onPress={openProp} />}
        />
      );
    }
    default:
      return <ScannedProp result={result} onReturn={onReturn} />;
  }
}
