import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { ScanResultRow } from "~/components/scanner/ScanResultRow";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

interface ScanNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
  action?: ReactNode;
}

/** A hint, or a result that has no prop to show. */
export function ScanNotice({
  icon,
  title,
  message,
  isWarning = false,
  action,
}: ScanNoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isWarning ? colors.linkContainer : colors.surfaceVariant;
  const picture = (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={32} color={isWarning ? colors.link : colors.onSurfaceVariant} />
    </View>
  );

  return (
    <ScanResultRow picture={picture} title={title} announcement={message} action={action}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {message}
      </Text>
    </ScanResultRow>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", justifyContent: "center" },
});
