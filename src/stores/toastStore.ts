import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  isError?: boolean;
  undo?: { studentId: string; run(): void };
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastToastId = 0;

function removeToasts(predicate: (toast: Toast) => boolean): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => !predicate(toast)) }));
}

/** Replaces earlier toasts, except those that still offer Undo. */
export function showToast(toast: Omit<Toast, 'id'>): void {
  lastToastId += 1;
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ undo }) => undo), { ...toast, id: lastToastId }],
  }));
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

export function dismissToast(toastId: number): void {
  removeToasts((toast) => toast.id === toastId);
}

/** Cancels every pending Undo, or only those for records of `studentId`. */
export function cancelUndoToasts(studentId?: string): void {
  removeToasts(
    ({ undo }) => undo !== undefined && (studentId ?? undo.studentId) === undo.studentId,
  );
}
