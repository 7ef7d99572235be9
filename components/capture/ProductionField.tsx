import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import type { Production } from "~/types/entities";

interface ProductionFieldProps {
  productions: Production[];
  selectedId: string | null;
  onSelect: (productionId: string | null) => void;
}

/** Lists the productions until one is chosen, then shows that one alone. */
export function ProductionField({
  productions,
  selectedId,
  onSelect,
}: ProductionFieldProps): ReactElement {
  const { t } = useTranslation();
  const title = t("capture.share.production");
  const canChange = selectedId !== null && productions.length > 1;

  return (
    <Section
      title={title}
      action={
        canChange && (
          <Button variant="text" label={t("capture.share.change")} onPress={() => onSelect(null)} />
        )
      }
    >
      <View role="radiogroup" aria-label={title}>
        <Card>
          {productions
            .filter(({ id }) => selectedId === null || id === selectedId)
            .map(({ id, name }) => (
              <ListRow
                key={id}
                icon="movie-open-outline"
                title={name}
                isSelected={id === selectedId}
                onPress={() => onSelect(id)}
              />
            ))}
        </Card>
      </View>
    </Section>
  );
}
