import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { csvQuerySchema, TEMPLATE_FILE_NAME } from '@fleetbook/domain/exports/exports.schemas';
import {
  importAnswerSchema,
  importRowListQuerySchema,
  importRowSchema,
  importSchema,
  importUploadQuerySchema,
  MAX_IMPORT_BYTES,
} from '@fleetbook/domain/imports/imports.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { sendCsv } from '../exports/csv';
import { confirmImport } from './confirm.service';
import { createFileError } from './file/file-errors';
import { answerQuestion, checkNextRows, listImportRows, uploadImport } from './preview.service';
import { createTemplate } from './template';

const IMPORT_SCHEMAS = { params: idParamsSchema, response: { 200: importSchema } };

const uploadRoutes: FastifyPluginAsyncZod = async (app) => {
  // Phones label the same CSV file with many media types.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/v1/imports',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        description: 'The body is the CSV or XLSX file itself.',
        querystring: importUploadQuerySchema,
        response: { 200: importSchema },
      },
    },
    (request) => {
      const { body, query } = request;
      if (!Buffer.isBuffer(body) || body.length === 0) throw createFileError('The file is empty.');
      return uploadImport(getRequestContext(request), query.fileName, body);
    },
  );
};

export const importRoutes: FastifyPluginAsyncZod = async (app) => {
  app.register(uploadRoutes);

  app.get('/v1/import-template', { schema: { querystring: csvQuerySchema } }, (request, reply) => {
    const { member, clock } = getRequestContext(request);
    requirePermission(member, 'deliveries.manage');
    return sendCsv(reply, TEMPLATE_FILE_NAME, request.query.separator, [createTemplate(clock.now())]);
  });

  app.get(
    '/v1/imports/:id/rows',
    {
      schema: {
        params: idParamsSchema,
        querystring: importRowListQuerySchema,
        response: { 200: createPageSchema(importRowSchema) },
      },
    },
    (request) => listImportRows(getRequestContext(request), request.params.id, request.query),
  );

  app.post('/v1/imports/:id/check', { schema: IMPORT_SCHEMAS }, (request) =>
    checkNextRows(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/imports/:id/answers',
    { schema: { ...IMPORT_SCHEMAS, body: importAnswerSchema } },
    (request) => answerQuestion(getRequestContext(request), request.params.id, request.body),
  );

  app.post('/v1/imports/:id/confirm', { schema: IMPORT_SCHEMAS }, (request) =>
    confirmImport(getRequestContext(request), request.params.id),
  );
};
