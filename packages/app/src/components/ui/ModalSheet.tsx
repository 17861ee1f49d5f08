import { useEffect, type ReactElement } from "react";

import { registerOpenSheet } from "../../services/prompts";
import { Prompts } from "./PromptHost";
import { SheetFrame, type ModalSheetProps } from "./SheetFrame";

/**
 * A sheet over the whole screen, for a choice or a short piece of information. While open, it shows
 * the prompts itself: it covers the root's toast, and iOS presents a modal only from the top one.
 */
export function ModalSheet(props: ModalSheetProps): ReactElement {
  const { isVisible } = props;
  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible]);
  return <SheetFrame {...props} overlay={isVisible && <Prompts />} />;
}
