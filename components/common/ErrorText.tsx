import type { ReactElement } from "react";

import { Text } from "~/components/common/Text";
import { useAnnouncement } from "~/hooks/useAnnouncement";

export function ErrorText({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" accessibilityLiveRegion="polite" variant="bodySmall" color="error">
      {message}
    </Text>
  );
}
