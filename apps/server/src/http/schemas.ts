import { errorBodySchema, idSchema } from '@gaugewalk/domain';
import { z } from 'zod';

export const recordParamsSchema = z.object({ id: idSchema });

export const NO_CONTENT_RESPONSE = { 204: z.null().describe('Done') };
export const ERROR_RESPONSES = { '4xx': errorBodySchema, '5xx': errorBodySchema };
