import { findArticle } from '@stowhood/domain/articles/index';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack({ SUPPORT_EMAIL: 'help@stowhood.example' });

test('the support address comes from the settings', async () => {
  expect((await stack.api.get('/support-contact')).body).toEqual({
    email: 'help@stowhood.example',
  });
});

test.each(['terms', 'privacy'])(
  'the public %s page has all the text that the app shows',
  async (slug) => {
    const texts = findArticle(slug).sections.flatMap(
      ({ heading, paragraphs = [], bullets = [] }) => [heading, ...paragraphs, ...bullets],
    );

    const { body: html } = await stack.api.get(`/${slug}`);

    expect(texts.filter((text) => !html.includes(text))).toEqual([]);
  },
);
