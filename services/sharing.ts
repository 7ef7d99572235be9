import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { files } from "~/services/files";
import type { Sharing } from "~/services/types";

export const sharing: Sharing = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareFile: async (name, options) => {
    await shareAsync(files.getUri(name), options);
  },
};
