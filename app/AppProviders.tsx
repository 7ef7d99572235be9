import type { ComponentProps, ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider, Portal } from "react-native-paper";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";

import { ErrorBoundary } from "~/components/common/ErrorBoundary";
import { Icon } from "~/components/common/Icon";
import { SheetHost } from "~/components/popups/SheetHost";
import { ToastHost } from "~/components/popups/ToastHost";
import { fixedColors } from "~/constants/theme";
import { ServicesProvider } from "~/hooks/useServices";
import { useThemePreference } from "~/hooks/useThemePreference";
import type { Services } from "~/services/types";
import type { IconName } from "~/types/icons";
import { i18n } from "~/utils/i18n";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

// Paper's own parts, such as the calendar's arrows, draw their icons like the rest of the app.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color = fixedColors.media, size }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const theme = useThemePreference(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesProvider value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                <ErrorBoundary>
                  {/* The camera overlay renders into this host, below sheets and toasts. */}
                  <Portal.Host>{children}</Portal.Host>
                  <SheetHost />
                </ErrorBoundary>
                <ToastHost />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
