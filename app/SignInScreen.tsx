import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandHeader } from "~/components/account/BrandHeader";
import { EmailField } from "~/components/account/EmailField";
import { PasswordField } from "~/components/account/PasswordField";
import { PendingTaskNotices } from "~/components/account/PendingTaskNotices";
import { SubmitButton } from "~/components/common/SubmitButton";
import { Button } from "~/components/common/Button";
import { Notice } from "~/components/common/Notice";
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { useSessionStore } from "~/hooks/useSessionStore";
import type { ScreenProps } from "~/types/navigation";

/** Keeps the error and the button below the password field above the keyboard. */
const KEYBOARD_CLEARANCE = CONTROL_HEIGHT * 2 + spacing.md;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isExpired, lastUser, signIn } = useSessionStore();
  const form = useForm({ defaultValues: { email: lastUser?.email ?? "", password: "" } });
  const submission = useFormSubmission(
    form,
    ({ email, password }) => signIn({ email: email.trim(), password }),
    {
      invalid_credentials: { name: "password" },
      invalid_input: { name: "email", message: t("account.invalidEmail") },
    },
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      >
        <BrandHeader />
        <View style={styles.form}>
          {isExpired && <Notice icon="clock-alert-outline" message={t("account.sessionExpired")} />}
          <PendingTaskNotices />
          <EmailField
            isLabelHidden
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <PasswordField
            isLabelHidden
            control={form.control}
            name="password"
            label={t("account.password")}
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label={t("account.signIn")} submission={submission} />
          <Button
            variant="text"
            label={t("account.forgotPassword")}
            onPress={() =>
              navigation.navigate("ForgotPassword", { email: form.getValues("email") })
            }
          />
          <Button
            variant="secondary"
            label={t("account.signUp.title")}
            onPress={() => navigation.navigate("SignUp")}
            style={styles.signUpButton}
          />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.accent },
  scrollContent: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    padding: spacing.xl,
    gap: spacing.md,
  },
  signUpButton: { marginTop: "auto" },
}));
