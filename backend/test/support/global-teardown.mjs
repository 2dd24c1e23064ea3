import { dropTemplateDatabase } from '@stowhood/dev/stack/template-database.js';

export default async function tearDownTemplateDatabase() {
  await dropTemplateDatabase(process.env.TEMPLATE_DATABASE_NAME);
}
