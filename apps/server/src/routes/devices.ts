import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { listDevices, removeDevice } from '../database/devices';
import { HttpError } from '../http/errors';

export function registerDeviceRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  api.get('/devices', async (request) => ({ devices: await listDevices(pool, request.tokenHash) }));

  api.delete<{ Params: { id: string } }>('/devices/:id', async (request, reply) => {
    if (!(await removeDevice(pool, request.tokenHash, request.params.id))) {
      throw new HttpError(404, 'The store has no device with this id');
    }
    return reply.code(204).send();
  });
}
