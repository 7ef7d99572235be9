import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View, useWindowDimensions } from "react-native";

import { Button } from "~/components/common/Button";
import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { MIN_TOUCH_SIZE, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { showToast } from "~/hooks/useToastStore";
import type { Warehouse } from "~/types/entities";
import { toLocalDate } from "~/utils/calendarDate";
import { getMapUrl, getPhoneUrl } from "~/utils/contactLinks";
import { formatDay } from "~/utils/dateFormat";

const MIN_DUE_DATE_WIDTH = 110;
/** In a narrower window the icon would push the due date against the buttons. */
const MIN_WIDTH_WITH_ICON = 360;

/** The due date, and the buttons that open the dialler and maps. */
export const WarehouseDetails = memo(function WarehouseDetails({
  warehouse: { dueDate, contactPhone, address },
}: {
  warehouse: Warehouse;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const phoneUrl = getPhoneUrl(contactPhone);
  if (!dueDate && !phoneUrl && !address) return null;

  async function openLink(url: string, value: string): Promise<void> {
    try {
      await Linking.openURL(url);
    } catch {
      // iOS also rejects when the user cancels its prompt to call.
      const hasHandler = await Linking.canOpenURL(url).catch(() => false);
      if (!hasHandler) showToast({ message: t("warehouses.contact.cannotOpen", { value }) });
    }
  }

  return (
    <View style={styles.details}>
      {dueDate && (
        <View style={[styles.dueDate, { flexBasis: MIN_DUE_DATE_WIDTH * fontScale }]}>
          {width >= MIN_WIDTH_WITH_ICON && (
            <Icon name="calendar-clock-outline" size={18} color={colors.onSurfaceVariant} />
          )}
          <Text variant="labelMedium" style={styles.dueDateText}>
            {t("warehouses.contact.dueOn", { date: formatDay(toLocalDate(dueDate)) })}
          </Text>
        </View>
      )}
      <View style={styles.links}>
        {phoneUrl && (
          <Button
            variant="text"
            icon="phone-outline"
            label={t("warehouses.contact.call")}
            accessibilityLabel={t("warehouses.contact.callNumber", { phone: contactPhone })}
            onPress={() => openLink(phoneUrl, contactPhone)}
            style={styles.link}
          />
        )}
        {address !== "" && (
          <Button
            variant="text"
            icon="map-outline"
            label={t("warehouses.contact.map")}
            accessibilityLabel={t("warehouses.contact.mapAddress", { address })}
            onPress={() => openLink(getMapUrl(address), address)}
            style={styles.link}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  dueDate: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  dueDateText: { flexShrink: 1 },
  links: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap" },
  link: { paddingHorizontal: spacing.sm },
}));
