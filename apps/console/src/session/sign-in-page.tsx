import { credentialsSchema, type Credentials } from '@gaugewalk/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { sendRequest } from '../api/client';
import { Banner, ErrorBanner } from '../components/banner';
import { Button } from '../components/button';
import { TextField } from '../components/fields';
import { StandalonePage } from '../components/standalone-page';

/** `expiredEmail` is the email of the session that ended while a page was open. */
export function SignInPage({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const signInMutation = useMutation({
    mutationFn: (credentials: Credentials) => sendRequest('POST', '/session', credentials),
  });

  return (
    <StandalonePage title="Sign in">
      <form
        noValidate
        onSubmit={handleSubmit((credentials) => signInMutation.mutate(credentials))}
        className="bg-card flex flex-col gap-4 rounded-2xl p-7"
      >
        <h1 className="font-display text-xl font-bold">Sign in</h1>
        {expiredEmail && !signInMutation.error && (
          <Banner>Your session has ended. Sign in to carry on where you left off.</Banner>
        )}
        <ErrorBanner error={signInMutation.error} />
        <TextField
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus={!expiredEmail}
          error={formState.errors.email?.message}
          {...register('email')}
        />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          autoFocus={Boolean(expiredEmail)}
          error={formState.errors.password?.message}
          {...register('password')}
        />
        <Button
          type="submit"
          variant="primary"
          isPending={signInMutation.isPending}
          className="mt-2"
        >
          Sign in
        </Button>
      </form>
      <p className="text-muted-foreground text-center text-sm">
        Forgot your password? Another supervisor can reset it.
        <br />
        Operators sign in on the phone app.
      </p>
    </StandalonePage>
  );
}
