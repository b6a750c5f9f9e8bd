import './content-security';
import './styles.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/query-client';
import { watchAppearance } from './appearance';
import { ToastProvider } from './components/toast';
import { router } from './routes';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

watchAppearance();

createRoot(container).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        <RouterProvider router={router} />
      </ToastProvider>
    </QueryClientProvider>
  </StrictMode>,
);
