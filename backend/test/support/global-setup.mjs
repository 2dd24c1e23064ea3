import { createTemplateDatabase } from '@stowhood/dev/stack/template-database.js';

export default async function setUpTemplateDatabase() {
  process.env.TEMPLATE_DATABASE_NAME = await createTemplateDatabase();
}
