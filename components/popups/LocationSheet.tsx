import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, type Option, type SelectionProps } from "~/components/popups/OptionSheet";
import { MAX_LOCATION_LENGTH } from "~/constants/limits";
import { useProps } from "~/hooks/useOpenProduction";
import { listLocations } from "~/utils/locations";

export function LocationSheet(selectionProps: SelectionProps<string>): ReactElement {
  const { t } = useTranslation();
  const locationOptions = listLocations(useProps()).map(
    ({ location, propCount }): Option<string> => ({
      value: location,
      title: location,
      description: t("common.propCount", { count: propCount }),
      icon: "map-marker-outline",
    }),
  );

  return (
    <OptionSheet<string>
      title={t("propFields.location.title")}
      options={[
        ...locationOptions,
        { value: "", title: t("propFields.location.none"), icon: "cancel" },
      ]}
      creation={{
        fieldLabel: t("propFields.location.findOrAdd"),
        maxLength: MAX_LOCATION_LENGTH,
        getTitle: (location) => t("propFields.location.moveTo", { location }),
        createValue: (location) => location,
      }}
      {...selectionProps}
    />
  );
}
