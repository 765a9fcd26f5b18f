import { create } from 'zustand';

/** The IDs of the open sheets, the topmost last. A toast is drawn only in the topmost layer. */
export const useOpenSheetsStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns a function that removes `sheetId` again. */
export function registerOpenSheet(sheetId: string): () => void {
  useOpenSheetsStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useOpenSheetsStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
