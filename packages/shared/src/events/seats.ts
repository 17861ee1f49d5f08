export function formatSeatsLeft(seatsLeft: number): string {
  if (seatsLeft === 0) return "Full";
  return seatsLeft === 1 ? "1 seat left" : `${seatsLeft} seats left`;
}

/** The error for a party that does not fit, in the server's words. Undefined when it fits. */
export function getSeatError(partySize: number, seatsLeft: number): string | undefined {
  if (partySize <= seatsLeft) return undefined;
  return seatsLeft === 0 ? "Full" : `Only ${formatSeatsLeft(seatsLeft)}`;
}
