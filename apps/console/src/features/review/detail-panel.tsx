import type { ReactNode } from 'react';

interface DetailPanelProps {
  title: ReactNode;
  subtitle: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

export function DetailPanel({ title, subtitle, actions, children }: DetailPanelProps): ReactNode {
  return (
    <>
      <div className="flex flex-col gap-4 p-5 pb-0">
        <header>
          <h2 className="font-display text-[1.375rem]/7 font-bold tracking-tight wrap-break-word">
            {title}
          </h2>
          <p className="text-muted-foreground mt-0.5 text-sm wrap-break-word">{subtitle}</p>
        </header>
        {children}
      </div>
      <div className="bg-card bottom-0 flex flex-wrap justify-end gap-2 rounded-b-2xl p-5 lg:sticky">
        {actions}
      </div>
    </>
  );
}
