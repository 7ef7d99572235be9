import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { CONTROL_HEIGHT, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** May hold a button only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio option. */
  isSelected?: boolean;
}

/** A row of a `Card` or a sheet. */
export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  isSelected,
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();

  const content = (
    <View style={styles.row}>
      {leading ??
        (icon && (
          <Icon
            name={icon}
            size={22}
            color={isDestructive ? colors.error : colors.onSurfaceVariant}
          />
        ))}
      <View style={styles.texts}>
        <Text variant="bodyLarge" color={isDestructive ? "error" : "onSurface"} numberOfLines={2}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? "check-circle" : "circle-outline"}
          size={22}
          color={isSelected ? colors.link : colors.outline}
        />
      )}
      {hasChevron && <Icon name="chevron-right" size={22} color={colors.onSurfaceVariant} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={trailing ? undefined : [title, description].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
