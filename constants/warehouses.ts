import type { IconName } from "~/types/icons";

// The server stores indexes into these two lists, so their order is fixed.
export const WAREHOUSE_COLORS = [
  "#FF7A70",
  "#F2994A",
  "#F5CF55",
  "#9BD25B",
  "#55C98C",
  "#4FD1C5",
  "#5EC2F2",
  "#7F9CFF",
  "#B79CFF",
  "#F291D0",
  "#C9A27E",
  "#A9B2BF",
] as const;

export const WAREHOUSE_ICONS = [
  "warehouse",
  "truck",
  "lamp",
  "flower",
  "sofa",
  "archive",
  "home-city",
  "store",
  "garage",
  "door",
  "movie-open",
  "hanger",
  "silverware-fork-knife",
  "palette",
  "hammer-wrench",
  "package-variant-closed",
] as const satisfies readonly IconName[];
