import type { NetworkInterfaceInfo } from "node:os";

import { findLanAddress } from "./lanAddress";

function createInterface(address: string): NetworkInterfaceInfo[] {
  return [
    {
      address,
      family: "IPv4",
      internal: address === "127.0.0.1",
      netmask: "",
      mac: "",
      cidr: null,
    },
  ];
}

test("loopback, link-local and container addresses are skipped", () => {
  const interfaces = {
    lo: createInterface("127.0.0.1"),
    docker0: createInterface("172.17.0.1"),
    eth0: createInterface("169.254.3.4"),
    wlan0: createInterface("192.0.2.20"),
  };
  expect(findLanAddress(interfaces)).toBe("192.0.2.20");
});

test("a computer without a network has no LAN address", () => {
  expect(findLanAddress({ lo: createInterface("127.0.0.1") })).toBeUndefined();
});
