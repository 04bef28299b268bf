import { create } from 'zustand';

/** Whether a form's dialog is open. It closes with its row, so a list that moves by itself waits for it. */
export const useDialogOpen = create<boolean>(() => false);
