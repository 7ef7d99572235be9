import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { OptionSheet } from "~/components/popups/OptionSheet";
import { LANGUAGE_NAMES } from "~/constants/languages";
import { setPreferences, usePreferencesStore } from "~/hooks/usePreferencesStore";
import { getLanguage } from "~/utils/i18n";

const THEME_OPTIONS = [
  { value: "system", icon: "cellphone" },
  { value: "light", icon: "white-balance-sunny" },
  { value: "dark", icon: "weather-night" },
] as const;

export function PreferencesSection({
  onLanguagePress,
}: {
  onLanguagePress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferencesStore((state) => state.theme);
  const [isChoosingTheme, setIsChoosingTheme] = useState(false);

  return (
    <Section title={t("account.profile.preferences")}>
      <Card>
        <ListRow
          hasChevron
          icon="theme-light-dark"
          title={t("account.theme.title")}
          description={t(`account.theme.${theme}`)}
          onPress={() => setIsChoosingTheme(true)}
        />
        <ListRow
          hasChevron
          icon="translate"
          title={t("account.language.title")}
          description={LANGUAGE_NAMES[getLanguage()]}
          onPress={onLanguagePress}
        />
      </Card>
      {isChoosingTheme && (
        <OptionSheet
          title={t("account.theme.title")}
          options={THEME_OPTIONS.map((option) => ({
            ...option,
            title: t(`account.theme.${option.value}`),
          }))}
          selectedValue={theme}
          onSelect={(selectedTheme) => setPreferences({ theme: selectedTheme })}
          onClose={() => setIsChoosingTheme(false)}
        />
      )}
    </Section>
  );
}
