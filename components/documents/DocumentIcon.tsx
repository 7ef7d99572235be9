import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { DOCUMENT_TYPES } from "~/constants/documents";
import { radius } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { SavedDocument } from "~/types/documents";

export function DocumentIcon({ kind }: { kind: SavedDocument["kind"] }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={DOCUMENT_TYPES[kind].icon} color={colors.link} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.linkContainer,
  },
}));
