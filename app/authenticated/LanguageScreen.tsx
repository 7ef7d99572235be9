import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Text } from "~/components/common/Text";
import { LANGUAGES, LANGUAGE_NAMES } from "~/constants/languages";
import { setPreferences, usePreferencesStore } from "~/hooks/usePreferencesStore";
import { getSystemLanguage } from "~/utils/i18n";

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = usePreferencesStore((state) => state.language);

  return (
    <Screen title={t("account.language.title")}>
      <ScrollBody>
        <View role="radiogroup" aria-label={t("account.language.title")}>
          <Card>
            <ListRow
              title={t("account.language.system")}
              description={LANGUAGE_NAMES[getSystemLanguage()]}
              isSelected={selectedLanguage === "system"}
              onPress={() => setPreferences({ language: "system" })}
            />
            {LANGUAGES.map((language) => (
              <ListRow
                key={language}
                title={LANGUAGE_NAMES[language]}
                isSelected={selectedLanguage === language}
                onPress={() => setPreferences({ language })}
              />
            ))}
          </Card>
        </View>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("account.language.help")}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
