import { create } from "zustand";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PromptState {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  toast: { message: string } | null;
  openSheetCount: number;
}

export const usePromptStore = create<PromptState>(() => ({
  confirmation: null,
  toast: null,
  openSheetCount: 0,
}));
