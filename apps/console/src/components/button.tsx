import { mdiLoading } from '@mdi/js';
import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

import { Icon } from './icon';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-primary-foreground hover:bg-primary/90',
  secondary: 'bg-muted text-foreground hover:bg-border',
  ghost: 'text-primary hover:bg-primary-soft',
  danger: 'bg-danger text-card hover:bg-danger/90',
};

interface ButtonStyleProps {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: 'small' | 'medium';
  icon?: string;
  className?: string;
}

function getButtonClasses({ variant = 'secondary', size, className }: ButtonStyleProps): string {
  return clsx(
    'font-display inline-flex shrink-0 items-center justify-center gap-2 font-semibold whitespace-nowrap transition active:opacity-80 disabled:opacity-50 print:hidden',
    size === 'small'
      ? 'h-8.5 rounded-[0.625rem] px-3 text-[0.8125rem]'
      : 'h-10.5 rounded-xl px-4.5 text-sm',
    VARIANT_CLASSES[variant],
    className,
  );
}

export function Button({
  variant,
  size,
  icon,
  className,
  isPending = false,
  children,
  ...props
}: ButtonStyleProps & ComponentProps<'button'> & { isPending?: boolean }): ReactNode {
  return (
    <button
      type="button"
      {...props}
      disabled={props.disabled || isPending}
      className={getButtonClasses({ variant, size, className })}
    >
      {isPending && <Icon path={mdiLoading} className="-ml-1 motion-safe:animate-spin" />}
      {!isPending && icon && <Icon path={icon} className="-ml-1" />}
      {children}
    </button>
  );
}

export function ButtonLink({
  to,
  children,
  ...style
}: ButtonStyleProps & Pick<LinkProps, 'to' | 'children'>): ReactNode {
  return (
    <Link to={to} className={getButtonClasses(style)}>
      {style.icon && <Icon path={style.icon} className="-ml-1" />}
      {children}
    </Link>
  );
}

/** A link to a file that the server generates. The browser streams it to disk. */
export function DownloadLink({
  href,
  children,
  ...style
}: ButtonStyleProps & { href: string; children: ReactNode }): ReactNode {
  return (
    <a href={href} download className={getButtonClasses(style)}>
      {style.icon && <Icon path={style.icon} className="-ml-1" />}
      {children}
    </a>
  );
}

export function IconButton({
  icon,
  label,
  className,
  ...props
}: ComponentProps<'button'> & { icon: string; label: string }): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      {...props}
      className={clsx(
        'text-muted-foreground enabled:hover:bg-muted enabled:hover:text-foreground active:bg-border relative inline-grid size-10 shrink-0 place-items-center rounded-xl transition-colors disabled:opacity-40 print:hidden',
        className,
      )}
    >
      <Icon path={icon} />
    </button>
  );
}
