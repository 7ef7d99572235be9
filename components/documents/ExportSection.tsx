import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { Icon } from "~/components/common/Icon";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { DocumentIcon } from "~/components/documents/DocumentIcon";
import { DownloadSheet } from "~/components/documents/DownloadSheet";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useDocumentDownload } from "~/hooks/useDocumentDownload";
import { useMembership } from "~/hooks/useOpenProduction";
import { useIsOnline } from "~/hooks/useWaitingChanges";
import type { ExportFormat } from "~/types/documents";
import { canAdministerProduction } from "~/utils/permissions";

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const { state, startExport, reset } = useDocumentDownload();
  const formats: ExportFormat[] = canAdministerProduction(useMembership())
    ? ["csv", "zip"]
    : ["csv"];

  return (
    <Section title={t("documents.export")}>
      <Card>
        {formats.map((format) => (
          <ListRow
            key={format}
            title={t(`documents.kinds.${format}.title`)}
            description={t(`documents.kinds.${format}.description`)}
            leading={<DocumentIcon kind={format} />}
            trailing={
              <Icon
                name={isOnline ? "tray-arrow-down" : "cloud-off-outline"}
                size={22}
                color={colors.onSurfaceVariant}
              />
            }
            onPress={isOnline ? () => startExport(format) : undefined}
          />
        ))}
      </Card>
      {state.status !== "idle" && <DownloadSheet state={state} onClose={reset} />}
    </Section>
  );
}
