import type { ReactElement } from "react";
import { View, useWindowDimensions } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "~/components/common/Text";
import { MIN_TOUCH_SIZE, radius, spacing, type ColorName } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  isDisabled?: boolean;
  /** Precedes the label with a dot while selected, like a status pill. */
  hasDot?: boolean;
  /** Colours while selected; the accent by default. */
  selectedColors?: { content: ColorName; fill: ColorName };
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const ACCENT_COLORS = { content: "onAccent", fill: "accent" } as const;
/** Above this font scale, each segment has a line of its own. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.5;

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  // Short labels get equal widths, and the remaining 10% lets a long one take more.
  const minWidth = `${isStacked ? 100 : 90 / segments.length}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const { content, fill } = segment.selectedColors ?? ACCENT_COLORS;
        return (
          <TouchableRipple
            key={segment.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => !isSelected && onChange(segment.value)}
            style={[
              styles.segment,
              { minWidth },
              isSelected && { backgroundColor: colors[fill] },
              segment.isDisabled && styles.disabled,
            ]}
          >
            <View style={styles.content}>
              {isSelected && segment.hasDot && (
                <View style={[styles.dot, { backgroundColor: colors[content] }]} />
              )}
              <Text
                variant="labelLarge"
                color={isSelected ? content : "onSurfaceVariant"}
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.4 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1, textAlign: "center" },
}));
