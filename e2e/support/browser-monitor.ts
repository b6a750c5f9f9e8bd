import type { BrowserContext } from '@playwright/test';

/** Collects console warnings and errors, uncaught exceptions and requests to other hosts. */
export class BrowserMonitor {
  private readonly problems: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];
  private readonly allowedOrigins: Set<string>;

  constructor(allowedUrls: string[]) {
    this.allowedOrigins = new Set(allowedUrls.map((url) => new URL(url).origin));
  }

  /** Declares a message that the test provokes, such as `/status of 401/`. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  /** Declares another server that the test has started. */
  allowOrigin(url: string): void {
    this.allowedOrigins.add(new URL(url).origin);
  }

  getUnexpectedProblems(): string[] {
    return this.problems.filter(
      (problem) => !this.allowedPatterns.some((pattern) => pattern.test(problem)),
    );
  }

  async watchContext(context: BrowserContext): Promise<void> {
    context.on('console', (message) => {
      if (message.type() !== 'warning' && message.type() !== 'error') return;
      this.problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (webError) => {
      this.problems.push(`uncaught: ${webError.error().stack}`);
    });
    await context.route(
      (url) => url.protocol.startsWith('http') && !this.allowedOrigins.has(url.origin),
      (route) => {
        this.problems.push(`request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
  }
}
