import "i18next";

import type { en } from "~/assets/i18n/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
