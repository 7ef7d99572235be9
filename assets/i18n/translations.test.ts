import { de } from "~/assets/i18n/de";
import { en } from "~/assets/i18n/en";
import { es } from "~/assets/i18n/es";
import { fr } from "~/assets/i18n/fr";

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTexts(resources: object, prefix = ""): [string, string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return (text.match(/{{.*?}}/g) ?? []).filter((name) => !name.startsWith("{{count")).sort();
}

const englishTexts = new Map(flattenTexts(en));

describe.each(Object.entries({ fr, de, es }))("%s", (language, resources) => {
  const texts = new Map(flattenTexts(resources));

  it("has every English key, in each plural form of the language, and no other", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect(new Set(texts.keys())).toEqual(new Set(expectedKeys));
  });

  it("has the placeholders of the English text", () => {
    const mismatchedEntries = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(/_many$/, "_other")) ?? "";
      return String(listPlaceholders(text)) !== String(listPlaceholders(englishText));
    });

    expect(mismatchedEntries).toEqual([]);
  });
});
