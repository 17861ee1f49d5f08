import type { NetworkInterfaceInfo } from "node:os";

// Bridges of containers and virtual machines, and VPN tunnels, are not reachable from a phone.
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

/** Returns the IPv4 address at which a phone on the same network most likely reaches this computer. */
export function findLanAddress(
  interfaces: Record<string, NetworkInterfaceInfo[] | undefined>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(
      ({ family, internal, address }) =>
        family === "IPv4" && !internal && !address.startsWith("169.254."),
    )?.address;
}
