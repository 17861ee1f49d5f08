import type { Unsubscribe } from "../adapters/types";
import { usePromptStore, type Confirmation } from "../stores/promptStore";

/** Asks the user a question. Resolves to false when it is dismissed or replaced by another. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => {
    usePromptStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}

export function answerConfirmation(isConfirmed: boolean): void {
  usePromptStore.getState().confirmation?.resolve(isConfirmed);
  usePromptStore.setState({ confirmation: null });
}

/** Counts a ModalSheet as open until the returned function is called. */
export function registerOpenSheet(): Unsubscribe {
  const changeCount = (change: number): void =>
    usePromptStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + change }));
  changeCount(1);
  return () => changeCount(-1);
}

/** Shows a short message for a few seconds. */
export function showToast(message: string): void {
  usePromptStore.setState({ toast: { message } });
}

export function hideToast(): void {
  usePromptStore.setState({ toast: null });
}

export function showStorageFailure(): void {
  showToast("Could not save to this phone. Free up some space and try again.");
}
