import swagger from '@fastify/swagger';
import { appointmentSchema } from '@featherline/contract/appointments';
import { errorBodySchema } from '@featherline/contract/errors';
import { serviceSchema } from '@featherline/contract/services';
import { staffMemberSchema } from '@featherline/contract/staffMembers';
import { studioSchema } from '@featherline/contract/studio';
import { userSchema } from '@featherline/contract/users';
import { fastify } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  registerClientRoutes,
  registerPublicRoutes,
  registerStaffRoutes,
} from '../src/http/routes';

const namedSchemas = {
  Appointment: appointmentSchema,
  Error: errorBodySchema,
  Service: serviceSchema,
  StaffMember: staffMemberSchema,
  Studio: studioSchema,
  User: userSchema,
};

const routeGroups = [
  { tag: 'Public', registerGroup: registerPublicRoutes, security: [] },
  {
    tag: 'Client',
    registerGroup: registerClientRoutes,
    security: [{ bearerToken: [] }],
  },
  {
    tag: 'Staff',
    registerGroup: registerStaffRoutes,
    security: [{ bearerToken: [] }],
  },
];

async function generateOpenApiDocument() {
  for (const [id, schema] of Object.entries(namedSchemas)) {
    z.globalRegistry.add(schema, { id });
  }
  const documentedServer = fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await documentedServer.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Featherline API', version: '1.0.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  for (const { tag, registerGroup, security } of routeGroups) {
    documentedServer.register(async scope => {
      scope.addHook('onRoute', route => {
        const successResponse = route.schema?.response ?? {
          204: z.undefined(),
        };
        route.schema = {
          ...route.schema,
          tags: [tag],
          security,
          response: { ...successResponse, default: errorBodySchema },
        };
      });
      registerGroup(scope, {});
    });
  }
  await documentedServer.ready();
  return documentedServer.swagger({ yaml: true });
}

test('docs/openapi.yaml matches the routes (update it with `npm run openapi`)', async () => {
  await expect(await generateOpenApiDocument()).toMatchFileSnapshot(
    '../../docs/openapi.yaml',
  );
});
