import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";

interface FormIntroductionProps {
  title: string;
  message: string;
}

export function FormIntroduction({ title, message }: FormIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="headlineSmall">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
