import {
  createTemplateDatabase,
  dropTemplateDatabase,
} from '@stowhood/dev/stack/template-database.js';

export default async function setUpTemplateDatabase() {
  const templateName = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  return () => dropTemplateDatabase(templateName);
}
