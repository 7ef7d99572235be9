import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "~/components/common/Text";
import { formatInviteCode } from "~/utils/links";

export function InviteCode({ code }: { code: string }): ReactElement {
  return (
    <Text
      selectable
      variant="headlineMedium"
      // Screen readers spell the code out when its characters are separate words.
      accessibilityLabel={Array.from(code).join(" ")}
      style={styles.code}
    >
      {formatInviteCode(code)}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2, textAlign: "center" },
});
