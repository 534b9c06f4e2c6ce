import { create } from 'zustand';

/** pressedMessage is the system notification to open; it outlives a switch of company. */
export const useNotificationStore = create(() => ({ pressedMessage: null }));
