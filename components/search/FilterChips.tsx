import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "~/components/common/Chip";
import { OptionSheet } from "~/components/popups/OptionSheet";
import { useFilterOptions } from "~/components/search/useFilterOptions";
import { spacing } from "~/constants/theme";
import { FILTER_FIELDS, type FilterField, type PropFilters } from "~/utils/propFilters";

interface FilterChipsProps {
  filters: PropFilters;
  onChange: (filters: PropFilters) => void;
}

export const FilterChips = memo(function FilterChips({
  filters,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const filterOptions = useFilterOptions();
  const [openField, setOpenField] = useState<FilterField | null>(null);

  function renderFieldChip(field: FilterField): ReactElement {
    const { label, options } = filterOptions[field];
    if (filters[field] === undefined) {
      return (
        <Chip
          key={field}
          label={label}
          accessibilityLabel={t(`search.filterBy.${field}`)}
          trailingIcon="menu-down"
          onPress={() => setOpenField(field)}
        />
      );
    }
    return (
      <Chip
        key={field}
        isSelected
        // A colleague may have deleted the chosen option.
        label={options.find((option) => option.value === filters[field])?.title ?? label}
        trailingIcon="close"
        onPress={() => onChange({ ...filters, [field]: undefined })}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {FILTER_FIELDS.map(renderFieldChip)}
        <Chip
          label={t("propFields.due.overdue")}
          isSelected={Boolean(filters.isOverdue)}
          onPress={() => onChange({ ...filters, isOverdue: !filters.isOverdue })}
        />
        <Chip
          label={t("props.damaged")}
          isSelected={Boolean(filters.isDamaged)}
          onPress={() => onChange({ ...filters, isDamaged: !filters.isDamaged })}
        />
      </ScrollView>
      {openField && (
        <OptionSheet
          title={t(`search.filterBy.${openField}`)}
          options={filterOptions[openField].options}
          onSelect={(value) => onChange({ ...filters, [openField]: value })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
