import Constants from "expo-constants";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PreferencesSection } from "~/components/account/PreferencesSection";
import { Card } from "~/components/common/Card";
import { IconAvatar } from "~/components/common/IconAvatar";
import { ListRow } from "~/components/common/ListRow";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Section } from "~/components/common/Section";
import { Text } from "~/components/common/Text";
import { SignOutSheet } from "~/components/popups/SignOutSheet";
import { TextPromptSheet } from "~/components/popups/TextPromptSheet";
import { spacing } from "~/constants/theme";
import { useSessionStore } from "~/hooks/useSessionStore";
import type { ScreenProps } from "~/types/navigation";
import { validateDisplayName } from "~/utils/nameValidation";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">): ReactElement | null {
  const { t } = useTranslation();
  const { user, updateDisplayName } = useSessionStore();
  const [openSheet, setOpenSheet] = useState<"name" | "signOut" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!user) return null;
  return (
    <Screen title={t("account.profile.title")}>
      <ScrollBody>
        <View style={styles.identity}>
          <IconAvatar id={user.id} icon="account" size={80} />
          <Text variant="titleLarge" style={[styles.centered, styles.name]}>
            {user.displayName}
          </Text>
          <Text selectable color="onSurfaceVariant" style={styles.centered}>
            {user.email}
          </Text>
        </View>
        <Section title={t("account.profile.account")}>
          <Card>
            <ListRow
              hasChevron
              icon="account-edit-outline"
              title={t("account.profile.changeName")}
              onPress={() => setOpenSheet("name")}
            />
            <ListRow
              hasChevron
              icon="lock-outline"
              title={t("account.changePassword.title")}
              onPress={() => navigation.navigate("ChangePassword")}
            />
          </Card>
        </Section>
        <PreferencesSection onLanguagePress={() => navigation.navigate("Language")} />
        <Card>
          <ListRow
            icon="logout"
            title={t("account.signOut.action")}
            onPress={() => setOpenSheet("signOut")}
          />
          <ListRow
            isDestructive
            hasChevron
            icon="account-remove-outline"
            title={t("account.deletion.title")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </Card>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.centered}>
          {t("common.appName")} {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
      {openSheet === "name" && (
        <TextPromptSheet
          title={t("account.profile.changeName")}
          field={{
            label: t("account.name"),
            helpText: t("account.nameHelp"),
            autoCapitalize: "words",
            autoComplete: "name",
          }}
          initialText={user.displayName}
          submitLabel={t("common.save")}
          validate={validateDisplayName}
          onSubmit={updateDisplayName}
          onClose={closeSheet}
        />
      )}
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
  name: { marginTop: spacing.sm },
  centered: { maxWidth: "100%", textAlign: "center" },
});
