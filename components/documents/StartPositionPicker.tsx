import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { LABEL_COLUMN_COUNT } from "~/constants/documents";
import { MIN_TOUCH_SIZE, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";

interface StartPositionPickerProps {
  /** The number of labels on one sheet. */
  labelCount: number;
  propCount: number;
  /** Counted by row, from 1. */
  value: number;
  onChange: (position: number) => void;
}

/** Draws the first label sheet, marking the labels that will be printed. */
export function StartPositionPicker({
  labelCount,
  propCount,
  value,
  onChange,
}: StartPositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const positions = Array.from({ length: labelCount }, (_, index) => index + 1);

  return (
    <View role="radiogroup" aria-label={t("documents.new.startPosition")} style={styles.sheet}>
      {positions.map((position) => {
        const isSelected = position === value;
        const isPrinted = position >= value && position < value + propCount;
        const contentColor = isSelected ? "onAccent" : isPrinted ? "link" : "onSurfaceVariant";
        return (
          <Pressable
            key={position}
            role="radio"
            aria-label={t("documents.new.labelPosition", { position })}
            aria-checked={isSelected}
            onPress={() => onChange(position)}
            style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.label,
                position < value && styles.usedLabel,
                isPrinted && styles.printedLabel,
                isSelected && styles.selectedLabel,
              ]}
            >
              {isPrinted && <Icon name="qrcode" size={18} color={colors[contentColor]} />}
              <Text variant="labelMedium" color={contentColor}>
                {position}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  cell: {
    // Rounded down, since three widths that sum to slightly over 100% would wrap.
    width: `${Math.floor(100 / LABEL_COLUMN_COUNT)}%`,
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  label: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  usedLabel: { borderStyle: "dashed", borderColor: colors.outline, backgroundColor: "transparent" },
  printedLabel: { backgroundColor: colors.linkContainer },
  selectedLabel: { backgroundColor: colors.accent },
}));
