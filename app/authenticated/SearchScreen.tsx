import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PropBrowser } from "~/components/props/PropBrowser";
import { EmptySearchNotice } from "~/components/search/EmptySearchNotice";
import { FilterChips } from "~/components/search/FilterChips";
import { SearchField } from "~/components/search/SearchField";
import { useProduction, useProps } from "~/hooks/useOpenProduction";
import { usePropSearch } from "~/hooks/usePropSearch";
import { usePropSelection } from "~/hooks/usePropSelection";
import type { ScreenProps } from "~/types/navigation";
import { hasActiveFilter, type PropFilters } from "~/utils/propFilters";

export function SearchScreen({ navigation, route }: ScreenProps<"Search">): ReactElement {
  const { t } = useTranslation();
  const production = useProduction();
  const allProps = useProps();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<PropFilters>({ status: route.params?.status });
  const props = usePropSearch(query, filters);
  // The selection outlives a query, so that props can be collected one number at a time.
  const selection = usePropSelection(allProps);

  const subtitle = production
    ? t(props.length === allProps.length ? "search.totalCount" : "search.matchCount", {
        matchCount: props.length,
        totalCount: allProps.length,
        productionName: production.name,
      })
    : undefined;

  return (
    <PropBrowser
      scope="production"
      title={t("search.title")}
      subtitle={subtitle}
      props={props}
      queryKey={JSON.stringify([query, filters])}
      selection={selection}
      emptyState={
        <EmptySearchNotice
          hasProps={allProps.length > 0}
          query={query}
          hasFilters={hasActiveFilter(filters)}
          onClearFilters={() => setFilters({})}
        />
      }
      menuActions={[
        {
          icon: "qrcode-scan",
          title: t("warehouses.home.scan"),
          onPress: () => navigation.navigate("Scanner"),
        },
        props.length > 0 && {
          icon: "file-document-outline",
          title: t("props.createDocument"),
          onPress: () =>
            navigation.navigate("NewDocument", { propIds: props.map((prop) => prop.id) }),
        },
      ]}
    >
      <SearchField query={query} onChangeQuery={setQuery} autoFocus={!route.params} />
      <FilterChips filters={filters} onChange={setFilters} />
    </PropBrowser>
  );
}
