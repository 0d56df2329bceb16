import type { PushSender } from '../../functions/src/push/push-sender';
import { connectServer } from '../emulators/emulator-clients';
import { createFakePushSender } from '../push/fake-push-sender';
import { findUser, readDemo, type Demo, type DemoOptions } from './demo';
import { ADMIN_KEY, getDemoEmail } from './demo-people';
import { seedDemo } from './seed-demo';
import { uploadDuePoints } from './upload-due-points';

/** Seeds the demo organisation unless it exists, and moves its people to where they are now. */
export async function prepareDemo(
  { hasLongNames, emailTag = hasLongNames ? 'long' : '' }: DemoOptions = {},
  pushSender: PushSender = createFakePushSender(),
): Promise<Demo> {
  const server = connectServer();
  const options = { hasLongNames, emailTag };
  if (!(await findUser(server, getDemoEmail(ADMIN_KEY, emailTag)))) {
    await seedDemo(server, options);
  }
  const demo = await readDemo(server, options);
  await uploadDuePoints(server, pushSender, demo);
  return demo;
}
