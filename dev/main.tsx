// The preview's entry point: the counterpart of index.js, with stand-ins.
import { PhoneScreen } from './preview/phone/PhoneScreen';
import {
  PHONE_READY_EVENT,
  readPhoneOptions,
} from './preview/phone/phone-options';
import { createPreviewPhone } from './preview/phone/preview-phone';
import { renderRoot } from './preview/render-root';

const options = readPhoneOptions();
const phone = createPreviewPhone(options);
window.phone = phone;
window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));

// A phone has its fonts before the first frame, and the map's canvas does not wait for them.
await Promise.all([...document.fonts].map(font => font.load()));
renderRoot(
  <PhoneScreen phone={phone} hasStorageFailure={options.hasStorageFailure} />,
);
