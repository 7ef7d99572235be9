import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppBar, type AppBarProps } from "~/components/common/AppBar";
import { createThemedStyles } from "~/hooks/createThemedStyles";

interface ScreenLayoutProps extends AppBarProps {
  children: ReactNode;
}

/** The page frame: app bar above, `children` filling the rest. */
export function Screen({ children, ...appBarProps }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <AppBar {...appBarProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
