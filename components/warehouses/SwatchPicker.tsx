import type { ReactElement } from "react";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Section } from "~/components/common/Section";
import { MIN_TOUCH_SIZE, radius, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";
import { playHaptic } from "~/utils/haptics";

export interface Swatch {
  label: string;
  /** The theme's surface colour by default. */
  fillColor?: string;
  icon?: IconName;
}

interface SwatchPickerProps {
  title: string;
  /** An even number of swatches, shown in two rows, or in four where two would be too narrow. */
  swatches: readonly Swatch[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function SwatchPicker({
  title,
  swatches,
  selectedIndex,
  onSelect,
}: SwatchPickerProps): ReactElement {
  const { colors } = useAppTheme();
  const availableWidth = useWindowDimensions().width - 2 * spacing.md;
  const rowCount = (swatches.length / 2) * MIN_TOUCH_SIZE <= availableWidth ? 2 : 4;
  const widthPercentage = Math.floor((10_000 * rowCount) / swatches.length) / 100;

  function selectSwatch(index: number): void {
    playHaptic("selection");
    onSelect(index);
  }

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.swatches}>
        {swatches.map(({ label, fillColor, icon }, index) => (
          <Pressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={index === selectedIndex}
            onPress={() => selectSwatch(index)}
            style={({ pressed }) => [
              styles.ring,
              { width: `${widthPercentage}%` },
              index === selectedIndex && { borderColor: colors.onSurface },
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: fillColor ?? colors.surface }]}>
              {icon && <Icon name={icon} color={fillColor ? colors.onAccent : colors.onSurface} />}
            </View>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  ring: {
    height: 48,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.card,
  },
  pressed: { opacity: 0.6 },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.control },
});
