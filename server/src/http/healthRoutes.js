import { Router } from 'express';
import { ApiError } from '../errors.js';

export function createHealthRoutes({ database }) {
  return Router().get('/health', async (request, response) => {
    try {
      await database.query('SELECT 1');
    } catch (cause) {
      throw new ApiError('database_unavailable', { cause });
    }
    response.json({ status: 'ok', service: 'fieldstone' });
  });
}
