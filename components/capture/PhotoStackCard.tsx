import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";

interface PhotoStackCardProps {
  photoUris: string[];
  title: string;
  hasCheckMark?: boolean;
  children: ReactNode;
}

const PHOTO_SIZE = 144;
const COMPACT_PHOTO_SIZE = 96;
/** From the top photo to the bottom one. */
const STACK_TRANSFORMS = [
  [],
  [{ translateX: 44 }, { rotate: "9deg" }, { scale: 0.88 }],
  [{ translateX: -44 }, { rotate: "-9deg" }, { scale: 0.88 }],
];

/** A centred card that leads with the first few photos of a batch. */
export function PhotoStackCard({
  photoUris,
  title,
  hasCheckMark = false,
  children,
}: PhotoStackCardProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View aria-hidden style={[styles.stack, isCompact && styles.compactStack]}>
        {photoUris
          .slice(0, STACK_TRANSFORMS.length)
          .map((uri, index) => (
            <View key={index} style={[styles.frame, { transform: STACK_TRANSFORMS[index] }]}>
              <Image source={{ uri }} cachePolicy="none" style={styles.photo} />
            </View>
          ))
          .reverse()}
        {hasCheckMark && (
          <Animated.View entering={ZoomIn.duration(200)} style={styles.checkMark}>
            <Icon name="check-bold" color={colors.surface} />
          </Animated.View>
        )}
      </View>
      <Text
        role="heading"
        accessibilityLiveRegion="polite"
        variant="headlineMedium"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginVertical: "auto",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  compactCard: { padding: spacing.lg },
  stack: { width: PHOTO_SIZE, height: PHOTO_SIZE, alignItems: "center", marginBottom: spacing.xl },
  compactStack: { width: COMPACT_PHOTO_SIZE, height: COMPACT_PHOTO_SIZE, marginBottom: spacing.md },
  frame: {
    position: "absolute",
    inset: 0,
    padding: spacing.xs,
    borderRadius: radius.card + spacing.xs,
    backgroundColor: colors.surface,
  },
  photo: { flex: 1, borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
  checkMark: {
    position: "absolute",
    bottom: -spacing.lg,
    padding: spacing.sm,
    borderWidth: spacing.xs,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.returned,
  },
  title: { textAlign: "center" },
}));
