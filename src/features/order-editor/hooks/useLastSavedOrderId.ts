import { create } from 'zustand';

/** The order that the editor saved last in this launch. Only it offers its items to the catalog. */
export const useLastSavedOrderId = create<string | null>(() => null);
