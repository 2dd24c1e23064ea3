import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function buildOpenApiDocument(app) {
  const config = new DocumentBuilder()
    .setTitle('Stowhood API')
    .setDescription(
      'A list is `{ items, nextCursor }` and an error is `{ code, message, fields? }`. ' +
        'Signed-in writes accept an `Idempotency-Key` header.',
    )
    .setVersion('1.2.0')
    .addBearerAuth()
    .addBearerAuth(undefined, 'staff')
    .addSecurityRequirements('bearer')
    .build();
  return SwaggerModule.createDocument(app, config);
}

export function serveOpenApi(app) {
  SwaggerModule.setup('docs', app, () => buildOpenApiDocument(app), {
    customSiteTitle: 'Stowhood API',
  });
}
