import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { OptionSheet } from "~/components/popups/OptionSheet";
import { TAG_ICONS } from "~/constants/tags";
import type { ScopeOption } from "~/hooks/useScopeOptions";
import type { DocumentScope } from "~/types/documents";
import type { IconName } from "~/types/icons";

interface ScopePickerProps {
  options: readonly ScopeOption[];
  selectedOption: ScopeOption;
  onSelect: (key: string) => void;
}

const SCOPE_ICONS: Record<DocumentScope["type"], IconName> = {
  selection: "checkbox-multiple-marked-outline",
  production: "movie-open-outline",
  warehouse: "warehouse",
  ...TAG_ICONS,
};

export function ScopePicker({ options, selectedOption, onSelect }: ScopePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function getRowProps({ name, scope }: ScopeOption) {
    const description =
      scope.type === "selection"
        ? t("common.propCount", { count: scope.propIds.length })
        : t(`documents.new.scopes.${scope.type}`);
    return { title: name, description, icon: SCOPE_ICONS[scope.type] };
  }

  return (
    <>
      <Card>
        <ListRow hasChevron {...getRowProps(selectedOption)} onPress={() => setIsOpen(true)} />
      </Card>
      {isOpen && (
        <OptionSheet
          title={t("documents.new.scope")}
          options={options.map((option) => ({ value: option.key, ...getRowProps(option) }))}
          selectedValue={selectedOption.key}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
