export const TAG_ICONS = { decor: "sofa-outline", actor: "drama-masks" } as const;
