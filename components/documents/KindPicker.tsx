import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { DocumentIcon } from "~/components/documents/DocumentIcon";
import { DOCUMENT_KINDS } from "~/constants/documents";
import type { DocumentKind } from "~/types/documents";

interface KindPickerProps {
  value: DocumentKind;
  onChange: (kind: DocumentKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("documents.new.kind")}>
      <Card>
        {DOCUMENT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`documents.kinds.${kind}.title`)}
            description={t(`documents.kinds.${kind}.description`)}
            leading={<DocumentIcon kind={kind} />}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Card>
    </View>
  );
}
