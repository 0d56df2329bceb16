import type { Page } from 'playwright-core';
import { PHONE_URL } from '../../dev/addresses';
import { waitUntil } from '../../dev/fixtures/wait-until';
import {
  toPhoneQuery,
  type PhoneOptions,
} from '../../dev/preview/phone/phone-options';
import type { PreviewPhone } from '../../dev/preview/phone/preview-phone';
import { addErrorSource, openPage, type PageOptions } from './browser';

export const PHONE_SIZE = { width: 390, height: 844 };
export const SMALL_PHONE_SIZE = { width: 320, height: 568 };

const START_TIMEOUT_MS = 30_000;

type PageControls = Omit<
  PreviewPhone['controls'],
  'subscribe' | 'setHeadlessTask'
>;

/** The page's controls, called from Node, so every one is asynchronous. */
export type RemoteControls = {
  [Name in keyof PageControls]: (
    ...args: Parameters<PageControls[Name]>
  ) => Promise<Awaited<ReturnType<PageControls[Name]>>>;
};

export interface Phone {
  page: Page;
  controls: RemoteControls;
}

export interface OpenPhoneOptions extends PageOptions, PhoneOptions {
  /** Signs this person in without the form. */
  user?: { email: string };
  /** By default, a crash report from the app makes `closePages` throw. */
  allowsCrashReports?: boolean;
}

/** Opens the real app on a new stand-in phone. */
export async function openPhone({
  user,
  allowsCrashReports = false,
  ...options
}: OpenPhoneOptions = {}): Promise<Phone> {
  const languageTags = [options.language ?? 'en-GB'];
  const page = await openPage(
    PHONE_URL + toPhoneQuery({ languageTags, ...options }),
    { size: PHONE_SIZE, ...options },
  );
  const controls = await connectControls(page);
  if (!allowsCrashReports) {
    addErrorSource(page, async () =>
      (await controls.getState()).crashReports.map(
        ({ context, message }) => `Crash report (${context}): ${message}`,
      ),
    );
  }
  if (user !== undefined) {
    await controls.signIn(user.email);
  }
  return { page, controls };
}

async function connectControls(page: Page): Promise<RemoteControls> {
  const names = await waitUntil(
    () => page.evaluate(() => Object.keys(window.phone.controls)),
    START_TIMEOUT_MS,
  );
  const createRemoteControl =
    (name: string) =>
    (...args: unknown[]) =>
      page.evaluate(
        call =>
          Reflect.apply(
            Reflect.get(window.phone.controls, call.name),
            undefined,
            call.args,
          ),
        { name, args },
      );
  return Object.fromEntries(
    names.map(name => [name, createRemoteControl(name)]),
  ) as RemoteControls;
}
