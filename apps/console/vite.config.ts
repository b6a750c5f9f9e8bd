import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  // The server replaces this placeholder in every response.
  html: { cspNonce: 'CSP_NONCE_PLACEHOLDER' },
  build: {
    // `/console/assets/` is the route of the plant's assets.
    assetsDir: 'static',
    // The content security policy does not allow `data:` URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        codeSplitting: { groups: [{ name: 'react', test: /node_modules.react(-dom)?[\\/]/ }] },
      },
    },
  },
});
