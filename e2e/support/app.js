import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import { signInUser } from './api';
import logins from '../../dev/logins.json';

/** Launches the app at `path` with `session` already stored. */
export async function openApp(page, session, path = '/') {
  await page.goto('/metadata.json');
  await page.evaluate((json) => localStorage.setItem('dev.session', json), JSON.stringify(session));
  await page.goto(path);
}

/** Opens the demo guesthouse as a key of logins.json. Tests share it, so they must not change it. */
export async function openDemoApp(page, role, path) {
  await openApp(page, await signInUser(logins[role]), path);
}

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds text on the current screen. Hidden tabs and covered screens stay in the document. */
export function getVisibleText(page, text) {
  const outsideHiddenScreens = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text).and(outsideHiddenScreens).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Focusing an input while its sheet slides in would make the browser scroll the page. */
export function waitForSheet(sheet) {
  return expect(sheet).toBeInViewport({ ratio: 0.9 });
}

/** Picks `optionName` in the searchable sheet of the field `label`. */
export async function selectOption(page, label, optionName) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  const sheet = page.getByRole('dialog', { name: label });
  await waitForSheet(sheet);
  await sheet.getByRole('searchbox').fill(optionName);
  await sheet.getByRole('radio', { name: optionName }).first().click();
  await expect(sheet).toBeHidden();
}

/** Makes the API requests whose path starts with `pathPrefix` fail as a network error. */
export function failApiRequests(page, pathPrefix = '/') {
  return page.route(matchApiPath(pathPrefix), (route) => route.abort());
}

/** Leaves the API requests whose path starts with `pathPrefix` pending. */
export function stallApiRequests(page, pathPrefix) {
  return page.route(matchApiPath(pathPrefix), () => {});
}

/** Lets the server save the next write to `path`, and fails it as a network error. */
export function dropNextResponse(page, path) {
  let isDropped = false;
  return page.route(API_URL + path, async (route) => {
    if (isDropped || route.request().method() === 'GET') return route.fallback();
    isDropped = true;
    expect((await route.fetch()).ok()).toBe(true);
    return route.abort();
  });
}

/** Clicks `control`, which writes to `path`, and waits until the app reports an unknown outcome. */
export async function clickAndDropResponse(control, path) {
  await dropNextResponse(control.page(), path);
  await control.click();
  await expect(getVisibleText(control.page(), 'may or may not have gone through')).toBeVisible();
}

/** Closes the dialog that follows a changed retry of a write that was already saved. */
export async function acknowledgeFirstResult(page) {
  const dialog = page.getByRole('dialog', { name: 'Your earlier attempt was saved' });
  await getButton(dialog, 'OK').click();
}

export function restoreApiRequests(page) {
  return page.unrouteAll();
}

function matchApiPath(pathPrefix) {
  return (url) => url.origin === API_URL && url.pathname.startsWith(pathPrefix);
}

export function readOfflineCache(page) {
  return page.evaluate(() => localStorage.getItem('offline-cache') ?? '');
}
