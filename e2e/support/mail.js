import { expect } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const MAIL_DIRECTORY = 'dev/storage/mail';

function readNewestMail(recipient) {
  const directory = join(MAIL_DIRECTORY, recipient);
  const fileName = existsSync(directory) && readdirSync(directory).sort().at(-1);
  return fileName ? readFileSync(join(directory, fileName), 'utf8') : '';
}

/** Waits until the newest mail to `recipient` matches `pattern`, and returns the matched text. */
export async function findInMail(recipient, pattern) {
  await expect.poll(() => readNewestMail(recipient)).toMatch(pattern);
  return readNewestMail(recipient).match(pattern)[0];
}
