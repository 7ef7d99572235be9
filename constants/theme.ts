import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from "react-native-paper";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
/** Forms and sheets stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 600;
/** Height that scrolling content and toasts leave free for the bottom action. */
export const BOTTOM_ACTION_CLEARANCE = 88;

export const fontFamily = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

function createFont(family: string, fontSize: number, lineHeight: number) {
  // The weight is part of the font file; any other value makes Android synthesise a bold face.
  return { fontFamily: family, fontWeight: "400", fontSize, lineHeight, letterSpacing: 0 } as const;
}

const regularFonts = configureFonts({ config: { fontFamily: fontFamily.regular } });

export const fonts = {
  ...regularFonts,
  displaySmall: { ...createFont(fontFamily.bold, 40, 48), letterSpacing: -1 },
  headlineMedium: createFont(fontFamily.bold, 28, 34),
  headlineSmall: createFont(fontFamily.bold, 24, 30),
  titleLarge: createFont(fontFamily.bold, 19, 24),
  titleMedium: createFont(fontFamily.semiBold, 16, 22),
  titleSmall: createFont(fontFamily.semiBold, 15, 20),
  bodyLarge: createFont(fontFamily.regular, 16, 22),
  bodyMedium: createFont(fontFamily.regular, 15, 21),
  bodySmall: createFont(fontFamily.regular, 13, 18),
  labelLarge: createFont(fontFamily.semiBold, 15, 20),
  labelMedium: createFont(fontFamily.semiBold, 13, 18),
  labelSmall: createFont(fontFamily.semiBold, 12, 16),
};

/** Colours that are the same in both themes. `media` colours lie over photos and the camera. */
export const fixedColors = {
  accent: "#FFB627",
  onAccent: "#1A1300",
  textSelection: "rgba(255, 182, 39, 0.35)",
  destructive: "#B8281F",
  onDestructive: "#FFFFFF",
  media: "#000000",
  mediaScrim: "rgba(15, 15, 17, 0.72)",
  onMedia: "#FFFFFF",
};

const darkPalette = {
  background: "#0F0F11",
  surface: "#1B1B1F",
  surfaceVariant: "#27272D",
  outline: "#7C7A80",
  outlineVariant: "#303037",
  onSurface: "#F5F3EF",
  onSurfaceVariant: "#A5A3A8",
  link: "#FFB627",
  linkContainer: "#3A2F1B",
  pulled: "#7CB8FF",
  pulledContainer: "#202C3D",
  returned: "#5FD39A",
  returnedContainer: "#1F342C",
  missing: "#FF8078",
  missingContainer: "#3D2729",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

type Palette = typeof darkPalette;

const lightPalette: Palette = {
  background: "#F6F4F0",
  surface: "#FFFFFF",
  surfaceVariant: "#ECE9E3",
  outline: "#86827B",
  outlineVariant: "#E0DCD4",
  onSurface: "#1A1917",
  onSurfaceVariant: "#64615B",
  link: "#8A5A00",
  linkContainer: "#F9EBCD",
  pulled: "#175CB8",
  pulledContainer: "#DFE9F6",
  returned: "#12703F",
  returnedContainer: "#DDEDE3",
  missing: "#B8281F",
  missingContainer: "#F7E1DF",
  backdrop: "rgba(0, 0, 0, 0.4)",
};

export type AppTheme = MD3Theme & { colors: MD3Theme["colors"] & Palette & typeof fixedColors };

export type ColorName = Exclude<keyof AppTheme["colors"], "elevation">;

function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...palette,
      ...fixedColors,
      primary: palette.link,
      onPrimary: palette.background,
      primaryContainer: palette.linkContainer,
      onPrimaryContainer: palette.link,
      secondary: palette.onSurfaceVariant,
      onSecondary: palette.background,
      secondaryContainer: palette.surfaceVariant,
      onSecondaryContainer: palette.onSurface,
      tertiary: palette.pulled,
      onTertiary: palette.background,
      tertiaryContainer: palette.pulledContainer,
      onTertiaryContainer: palette.pulled,
      error: palette.missing,
      onError: palette.background,
      errorContainer: palette.missingContainer,
      onErrorContainer: palette.missing,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      inverseSurface: palette.onSurface,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.link,
      shadow: fixedColors.media,
      scrim: fixedColors.media,
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surfaceVariant,
        level5: palette.surfaceVariant,
      },
    },
  };
}

export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette);
export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette);
