import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputInstance, type TextInputProps } from "react-native";

import { ErrorText } from "~/components/common/ErrorText";
import { Icon } from "~/components/common/Icon";
import { IconButton } from "~/components/common/IconButton";
import { Text } from "~/components/common/Text";
import { CONTROL_HEIGHT, fontFamily, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import type { IconName } from "~/types/icons";
import { getTextInputColors } from "~/utils/textInputColors";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder, for a field whose purpose is clear from its context. */
  isLabelHidden?: boolean;
  icon?: IconName;
  errorMessage?: string | null;
  helpText?: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  errorMessage,
  helpText,
  placeholder = isLabelHidden ? label : undefined,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { colors } = theme;
  const styles = useStyles();
  // A single line cannot wrap, so at large text sizes the label replaces its placeholder.
  const isPlaceholderHidden = useIsLargeText() && !inputProps.multiline;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.link : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <View style={styles.field}>
      {(!isLabelHidden || isPlaceholderHidden) && (
        <Text aria-hidden variant="labelMedium" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { borderColor },
          // A shadow thickens the border without moving the text.
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} size={20} color={colors.onSurfaceVariant} />}
        <TextInput
          aria-label={label}
          placeholder={isPlaceholderHidden ? undefined : placeholder}
          {...getTextInputColors(theme)}
          maxFontSizeMultiplier={2}
          // The button that iOS shows above a number pad is otherwise always in English.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === "next" ? "common.next" : "common.done",
          )}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <ErrorText message={errorMessage} />
      {helpText !== undefined && !errorMessage && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {helpText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    color: colors.onSurface,
    // The box's border shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
