import { setNonce } from 'get-nonce';
import { z } from 'zod';

// The policy forbids `new Function`, which Zod would otherwise probe for.
z.config({ jitless: true });

// Radix locks scrolling behind a dialog with a <style> element, which needs the page's nonce.
setNonce(document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '');
