import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { SCREEN_GROUPS } from './screenshots/tables/index.js';

/** The `prefixes` that start no screen name in the tables of `groupName`. */
function findUncaptured(groupName, prefixes) {
  const { rows } = SCREEN_GROUPS.find(({ group }) => group === groupName);
  const names = rows.flatMap(({ screens }) => Object.keys(screens));
  return prefixes.filter((prefix) => !names.some((name) => name.startsWith(prefix)));
}

test('the screenshot tables name every screen of the app', () => {
  const directoryNames = readdirSync(new URL('../mobile/src/screens', import.meta.url));
  const prefixes = directoryNames.map((name) =>
    name
      .replace(/Screen$/, '')
      .replace(/\B[A-Z]/g, '-$&')
      .toLowerCase(),
  );

  expect(findUncaptured('app', prefixes)).toEqual([]);
});

test('the screenshot tables name every resource of the console', () => {
  const source = readFileSync(new URL('../console/src/App.jsx', import.meta.url), 'utf8');
  const resourceNames = source.match(/(?<=<Resource name=")[\w-]+/g);

  expect(findUncaptured('console', resourceNames)).toEqual([]);
});
