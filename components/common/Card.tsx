import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { radius } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";

/** A rounded surface that separates its children with dividers. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.surface },
}));
