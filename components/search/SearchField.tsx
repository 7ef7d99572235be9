import { memo, useCallback, useRef, type ComponentRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { IconButton } from "~/components/common/IconButton";
import { CONTROL_HEIGHT, fontFamily, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { getTextInputColors } from "~/utils/textInputColors";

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
  const theme = useAppTheme();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const focusInput = useCallback(() => inputRef.current?.focus(), []);
  const clearQuery = useCallback(() => onChangeQuery(""), [onChangeQuery]);
  const isLargeText = useIsLargeText();
  const label = t("search.placeholder");

  return (
    <View style={styles.field}>
      <IconButton icon="magnify" label={t("common.search")} onPress={focusInput} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t("common.search") : label}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...getTextInputColors(theme)}
      />
      {query !== "" && <IconButton icon="close" label={t("search.clear")} onPress={clearQuery} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: fontFamily.regular,
    fontSize: 15,
    color: colors.onSurface,
    // The cursor shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
