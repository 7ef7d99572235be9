import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { files } from "~/services/files";
import { sharing } from "~/services/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("shares text as the message, since Android ignores the url field", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: Share.sharedAction, activityType: undefined });

  await sharing.shareText("https://api.example.com/join/ABCD2345");

  expect(share).toHaveBeenCalledWith({ message: "https://api.example.com/join/ABCD2345" });
});

it("shares a stored file by its URI", async () => {
  await sharing.shareFile("Pull list.pdf", { mimeType: "application/pdf" });

  expect(shareAsync).toHaveBeenCalledWith(files.getUri("Pull list.pdf"), {
    mimeType: "application/pdf",
  });
});
