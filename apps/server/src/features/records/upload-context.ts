import type { User } from '@gaugewalk/domain';
import type { FastifyRequest } from 'fastify';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export type Author = Pick<User, 'id' | 'site_id'>;

export interface UploadContext {
  author: Author;
  receivedAt: Date;
  isDeviceClockWrong: boolean;
}

export function getUploadContext(request: FastifyRequest): UploadContext {
  const receivedAt = request.server.clock.now();
  const deviceTime = request.headers['x-device-time'];
  const isDeviceClockWrong =
    deviceTime !== undefined && !isWithinSkew(String(deviceTime), receivedAt);
  return { author: request.author, receivedAt, isDeviceClockWrong };
}

/** False for an unparsable `deviceTime`. */
function isWithinSkew(deviceTime: string, serverTime: Date): boolean {
  return Math.abs(Date.parse(deviceTime) - serverTime.getTime()) <= MAX_CLOCK_SKEW_MS;
}

/** A `recordTime` after `receivedAt` implies clock skew, even if the clock is correct by now. */
export function isClockWrong(context: UploadContext, recordTime: string): boolean {
  const leadMs = Date.parse(recordTime) - context.receivedAt.getTime();
  return context.isDeviceClockWrong || leadMs > MAX_CLOCK_SKEW_MS;
}
