import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwatchPicker } from "~/components/warehouses/SwatchPicker";
import { WAREHOUSE_COLORS, WAREHOUSE_ICONS } from "~/constants/warehouses";
import type { WarehouseFields } from "~/types/entities";

// In the order of WAREHOUSE_COLORS.
const COLOR_NAMES = [
  "coral",
  "orange",
  "yellow",
  "lime",
  "green",
  "teal",
  "sky",
  "indigo",
  "lilac",
  "pink",
  "tan",
  "grey",
] as const;

export function AppearanceFields({ control }: { control: Control<WarehouseFields> }): ReactElement {
  const { t } = useTranslation();
  const { field: colorField } = useController({ control, name: "colorIndex" });
  const { field: iconField } = useController({ control, name: "iconIndex" });

  return (
    <>
      <SwatchPicker
        title={t("warehouses.form.color")}
        swatches={COLOR_NAMES.map((name, index) => ({
          label: t(`warehouses.colors.${name}`),
          fillColor: WAREHOUSE_COLORS[index],
          icon: index === colorField.value ? "check" : undefined,
        }))}
        selectedIndex={colorField.value}
        onSelect={colorField.onChange}
      />
      <SwatchPicker
        title={t("warehouses.form.icon")}
        swatches={WAREHOUSE_ICONS.map((icon, index) => ({
          label: t(`warehouses.icons.${icon}`),
          fillColor: index === iconField.value ? WAREHOUSE_COLORS[colorField.value] : undefined,
          icon,
        }))}
        selectedIndex={iconField.value}
        onSelect={iconField.onChange}
      />
    </>
  );
}
