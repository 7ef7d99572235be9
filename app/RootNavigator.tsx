import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, useState, type ReactElement } from "react";

import { ChangePasswordScreen } from "~/app/authenticated/ChangePasswordScreen";
import { DeleteAccountScreen } from "~/app/authenticated/DeleteAccountScreen";
import { InviteScannerScreen } from "~/app/authenticated/InviteScannerScreen";
import { LanguageScreen } from "~/app/authenticated/LanguageScreen";
import { ProductionNavigator } from "~/app/authenticated/ProductionNavigator";
import { ProductionsScreen } from "~/app/authenticated/ProductionsScreen";
import { ProfileScreen } from "~/app/authenticated/ProfileScreen";
import { ShareReceiverScreen } from "~/app/authenticated/ShareReceiverScreen";
import { WaitingChangesScreen } from "~/app/authenticated/WaitingChangesScreen";
import { ForgotPasswordScreen } from "~/app/ForgotPasswordScreen";
import { SignInScreen } from "~/app/SignInScreen";
import { SignUpScreen } from "~/app/SignUpScreen";
import { CaptureLauncher } from "~/components/capture/CaptureLauncher";
import { SyncToasts } from "~/components/outbox/SyncToasts";
import { SheetBackground } from "~/components/popups/SheetBackground";
import { LinkHandler } from "~/components/productions/LinkHandler";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useSessionStore } from "~/hooks/useSessionStore";
import type { RootParamList } from "~/types/navigation";
import { navigationRef } from "~/utils/navigation";

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const { colors, dark } = useAppTheme();
  const isSignedIn = useSessionStore((state) => state.status === "signedIn");
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );

  return (
    <SheetBackground>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={() => setIsNavigationReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isSignedIn ? (
            <>
              <Stack.Screen name="Productions" component={ProductionsScreen} />
              <Stack.Screen
                name="Production"
                component={ProductionNavigator}
                // On iOS this stack would take a back swipe that a nested screen refuses.
                options={({ route }) => ({
                  gestureEnabled: (getFocusedRouteNameFromRoute(route) ?? "Home") === "Home",
                })}
              />
              <Stack.Group
                screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}
              >
                <Stack.Screen name="InviteScanner" component={InviteScannerScreen} />
                <Stack.Screen name="ShareReceiver" component={ShareReceiverScreen} />
              </Stack.Group>
              <Stack.Screen name="WaitingChanges" component={WaitingChangesScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="Language" component={LanguageScreen} />
              <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </>
          )}
        </Stack.Navigator>
        {isNavigationReady && (
          <>
            <LinkHandler />
            <CaptureLauncher />
            <SyncToasts />
          </>
        )}
      </NavigationContainer>
    </SheetBackground>
  );
}
