import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { Card } from "~/components/common/Card";
import { EmptyState } from "~/components/common/EmptyState";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Section } from "~/components/common/Section";
import { ConnectionNotice } from "~/components/documents/ConnectionNotice";
import { ExportSection } from "~/components/documents/ExportSection";
import { SavedDocumentRow } from "~/components/documents/SavedDocumentRow";
import { useDocumentStore } from "~/hooks/useDocumentStore";
import { useMembership, useProduction } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import type { ScreenProps } from "~/types/navigation";

export function DocumentsScreen({ navigation }: ScreenProps<"Documents">): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const production = useProduction();
  const { userId } = useMembership();
  const documents = useDocumentStore((state) => state.documents).filter(
    (document) => document.userId === userId && document.productionId === productionId,
  );

  const footer = (
    <Button
      icon="plus"
      label={t("documents.new.title")}
      onPress={() => navigation.navigate("NewDocument")}
    />
  );

  return (
    <Screen title={t("documents.title")} subtitle={production?.name}>
      <ScrollBody footer={footer}>
        <ConnectionNotice />
        {documents.length === 0 ? (
          <EmptyState
            icon="file-document-multiple-outline"
            title={t("documents.emptyTitle")}
            message={t("documents.emptyMessage")}
          />
        ) : (
          <Section title={t("documents.onThisPhone")}>
            <Card>
              {documents.map((document) => (
                <SavedDocumentRow key={document.fileName} document={document} />
              ))}
            </Card>
          </Section>
        )}
        <ExportSection />
      </ScrollBody>
    </Screen>
  );
}
