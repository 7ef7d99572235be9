import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";

interface EmptySearchNoticeProps {
  hasProps: boolean;
  query: string;
  hasFilters: boolean;
  onClearFilters: () => void;
}

/** Says whether the production, the query or the filters left the list empty. */
export function EmptySearchNotice({
  hasProps,
  query,
  hasFilters,
  onClearFilters,
}: EmptySearchNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!hasProps) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t("props.empty.noProps.title")}
        message={t("props.empty.noProps.message")}
      >
        <Button
          icon="camera"
          label={t("props.pull")}
          onPress={() => navigation.navigate("Capture")}
        />
      </EmptyState>
    );
  }

  const clearButton = hasFilters && (
    <Button variant="secondary" label={t("search.clearFilters")} onPress={onClearFilters} />
  );

  if (query.trim() === "") {
    return (
      <EmptyState
        icon="filter-outline"
        title={t("search.noFilterMatches.title")}
        message={t("search.noFilterMatches.message")}
      >
        {clearButton}
      </EmptyState>
    );
  }

  // The wrapper does not grow, which keeps the message at the top and so above the keyboard.
  return (
    <View>
      <EmptyState
        icon="magnify"
        title={t("common.noMatches", { query: query.trim() })}
        message={t(hasFilters ? "search.noMatches.messageWithFilters" : "search.noMatches.message")}
      >
        {clearButton}
      </EmptyState>
    </View>
  );
}
