import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses a button and waits for the work that it starts on the in-memory stand-ins. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

/** Queries by label, which is much faster than a query by role on a large screen. */
export async function pressLabel(label: string | RegExp): Promise<void> {
  await act(async () => void fireEvent.press(screen.getByLabelText(label)));
}
