import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetContent {
  title: string;
  description?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open sheets by id, in the order in which they opened. */
export const useSheetStore = create<{ sheets: ReadonlyMap<string, SheetContent> }>(() => ({
  sheets: new Map(),
}));

export function useHasOpenSheet(): boolean {
  return useSheetStore((state) => state.sheets.size > 0);
}

export function setSheet(sheetId: string, content: SheetContent): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: new Map(sheets).set(sheetId, content) }));
}

export function removeSheet(sheetId: string): void {
  useSheetStore.setState(({ sheets }) => ({
    sheets: new Map([...sheets].filter(([id]) => id !== sheetId)),
  }));
}

/** Asks the owner of each open sheet to close it. Callable outside React. */
export function closeSheets(): void {
  useSheetStore.getState().sheets.forEach((sheet) => sheet.onClose());
}
