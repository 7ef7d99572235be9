import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { Section } from "~/components/common/Section";
import { Skeleton } from "~/components/common/Skeleton";
import { Text } from "~/components/common/Text";
import { HistoryEntry } from "~/components/propDetail/HistoryEntry";
import { usePropHistory } from "~/hooks/usePropHistory";
import type { Prop } from "~/types/entities";

const PAGE_SIZE = 20;
const SKELETON_ROWS = [{ height: 40 }, { height: 40 }];

export function PropHistory({ prop }: { prop: Prop }): ReactElement {
  const { t } = useTranslation();
  const { events, status } = usePropHistory(prop);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Section title={t("propDetail.history.title")}>
      <View>
        {events.slice(0, visibleCount).map((event, index) => (
          <HistoryEntry key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </View>
      {events.length > visibleCount && (
        <Button
          variant="text"
          label={t("propDetail.history.showEarlier")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {status === "loading" && events.length === 0 && <Skeleton rows={SKELETON_ROWS} />}
      {(status === "stored" || status === "unavailable") && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t(`propDetail.history.${status}`)}
        </Text>
      )}
    </Section>
  );
}
