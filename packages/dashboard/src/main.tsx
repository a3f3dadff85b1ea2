import './styles/base.css';
import './styles/controls.css';
import './styles/frame.css';
import './styles/report.css';
import './styles/table.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { queryClient } from './api/queryClient';
import { auth } from './api/session';
import { App } from './App';
import { applyTokens } from './styles/tokens';

applyTokens();
await auth.load();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/dashboard" useTransitions={false}>
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
