import { memo, useRef, type ComponentRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Searchbar } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { CONTROL_HEIGHT, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus: boolean;
}

export const SearchField = memo(function SearchField({
  query,
  onChangeQuery,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  return (
    <Searchbar
      ref={inputRef}
      role="searchbox"
      aria-label={t("search.placeholder")}
      placeholder={t("search.placeholder")}
      placeholderTextColor={colors.onSurfaceVariant}
      searchAccessibilityLabel={t("common.search")}
      clearAccessibilityLabel={t("search.clear")}
      icon={({ color }) => <Icon name="magnify" color={color} />}
      clearIcon={({ color }) => <Icon name="close" color={color} />}
      value={query}
      onChangeText={onChangeQuery}
      onIconPress={() => inputRef.current?.focus()}
      // With this prop, Paper removes the clear button instead of making it transparent.
      right={query === "" ? () => null : undefined}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={2}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  field: { marginTop: spacing.md, marginHorizontal: spacing.lg, borderRadius: radius.pill },
  input: { minHeight: CONTROL_HEIGHT, fontSize: 15, color: colors.onSurface },
}));
