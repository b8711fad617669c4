import type { FastifyReply } from 'fastify';
import { STATUS_CODES } from 'node:http';

/** Answers in the shape of Fastify's own errors. */
export const refuse = (reply: FastifyReply, statusCode: number, message: string) =>
  reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
