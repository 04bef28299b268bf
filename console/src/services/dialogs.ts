import { create } from 'zustand';

/** Whether a form dialog is open. A dialog unmounts with its row, so the live board pauses meanwhile. */
export const useDialogOpen = create<boolean>(() => false);
