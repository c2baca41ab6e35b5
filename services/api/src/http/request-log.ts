import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

const SLOW_REQUEST_MS = 1_000;

/** Logs one line per request: at `info` if it failed or was slow, otherwise at `debug`. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const durationMs = Math.round(reply.elapsedTime);
    const isNotable = Boolean(error) || reply.statusCode >= 400 || durationMs >= SLOW_REQUEST_MS;
    request.log[isNotable ? 'info' : 'debug'](
      { req: request, status: reply.statusCode, durationMs, err: error ?? undefined },
      'Request completed',
    );
  }
}
