import { act, screen, waitFor } from "@testing-library/react-native";

import { createBundle } from "./support/bundles";
import { pressButton } from "./support/interactions";
import { openApp } from "./support/openApp";
import { createPhone, setSystemTime } from "./support/phone";
import { hangRequest } from "./support/testServer";

async function openPacks() {
  const phone = await createPhone({ bundles: [createBundle("Elm Run"), createBundle("Oak Hill")] });
  await openApp(phone, "/saved?section=packs");
  return phone;
}

function waitForBoth(text: string) {
  return waitFor(() => expect(screen.getAllByText(text)).toHaveLength(2));
}

test("Download all installs every pack, and lists each with its size and date", async () => {
  setSystemTime("2027-05-02T16:00:00Z");
  await openPacks();

  await pressButton(/^Download all \(\d+ KB\)$/);

  await waitForBoth("Ready");
  expect(screen.getAllByText(/^\d+ KB · May 2$/)).toHaveLength(2);
  expect(screen.queryByText(/^Download all/)).toBeNull();
});

test("a pack is deleted only after confirmation, and the other stays", async () => {
  await openPacks();
  await pressButton(/^Download all/);
  await waitForBoth("Ready");

  await pressButton("Delete Elm Run");
  await pressButton("Cancel");
  await pressButton("Delete Elm Run");
  await pressButton("Delete pack");

  await waitFor(() => expect(screen.queryByText("Elm Run")).toBeNull());
  expect(screen.getByText("Oak Hill")).toBeOnTheScreen();
});

test("a full disk is named, and Retry succeeds once there is space", async () => {
  const phone = await openPacks();
  phone.controls.setState({ availableBytes: 100 });
  await pressButton(/^Download all/);
  await waitForBoth("Not enough space on this phone");

  phone.controls.setState({ availableBytes: 1_000_000_000 });
  await pressButton("Retry Oak Hill");

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

test("a queued download can be cancelled while another is running", async () => {
  const phone = await openPacks();
  phone.server.handle("/files/", hangRequest);
  await pressButton(/^Download all/);
  await screen.findByText(/^0 .*B of/);
  expect(screen.getByText("Waiting to download")).toBeOnTheScreen();

  await pressButton("Cancel download of Oak Hill");
  expect(screen.queryByText("Oak Hill")).toBeNull();
  await pressButton("Cancel download of Elm Run");

  expect(await screen.findByText("Take the maps with you.")).toBeOnTheScreen();
});

test("offline, a download asks for a connection", async () => {
  const phone = await openPacks();
  act(() => phone.controls.setState({ connectionType: "none" }));

  await pressButton(/^Download all/);

  expect(screen.getByText("Connect to the internet to download.")).toBeOnTheScreen();
});
