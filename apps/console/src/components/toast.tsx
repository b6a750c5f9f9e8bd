import { Toast } from 'radix-ui';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import { TONE_ICONS } from './banner';
import { Icon } from './icon';

type ToastTone = 'success' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ key: number; message: string; tone: ToastTone }>();
  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, tone }));
  }, []);

  return (
    <Toast.Provider swipeDirection="down">
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <Toast.Root
          key={toast.key}
          className="bg-foreground text-background motion-safe:animate-appear flex items-center gap-2.5 rounded-xl px-4 py-3 font-semibold shadow-lg"
        >
          <Icon path={TONE_ICONS[toast.tone]} />
          <Toast.Description className="wrap-anywhere">{toast.message}</Toast.Description>
        </Toast.Root>
      )}
      <Toast.Viewport className="fixed bottom-6 left-1/2 z-45 -translate-x-1/2 outline-none print:hidden" />
    </Toast.Provider>
  );
}
