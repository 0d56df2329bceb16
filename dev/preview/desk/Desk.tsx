import { useEffect, useRef, useState, type ReactElement } from 'react';
import logoUrl from '../../../assets/logo.svg';
import { INBOX_URL, PHONE_URL, WEB_PANEL_URL } from '../../addresses';
import { NEW_INSTALL_PERMISSIONS } from '../../stand-ins/device-state';
import { PHONE_READY_EVENT, toPhoneQuery } from '../phone/phone-options';
import type { PreviewPhone } from '../phone/preview-phone';
import { LocationPanel } from './LocationPanel';
import { LoginPanel } from './LoginPanel';
import { NotificationPanel } from './NotificationPanel';
import { Choice, Panel } from './Panel';
import { PermissionPanel, PermissionPrompt } from './PermissionPanel';
import { SharePanel } from './SharePanel';
import { SystemPanel } from './SystemPanel';

const SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
};
const OPERATING_SYSTEMS = { Android: 'android', iOS: 'ios' } as const;

/** The phone page in a frame, beside the controls of its stand-ins. */
export function Desk(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [size, setSize] = useState(SIZES['390 × 844']);
  const [operatingSystem, setOperatingSystem] = useState<'android' | 'ios'>(
    'android',
  );

  useEffect(() => {
    const readPhone = () => setPhone(frame.current?.contentWindow?.phone);
    window.addEventListener(PHONE_READY_EVENT, readPhone);
    return () => window.removeEventListener(PHONE_READY_EVENT, readPhone);
  }, []);

  const query = toPhoneQuery({
    operatingSystem,
    permissions: NEW_INSTALL_PERMISSIONS,
    permissionAnswers: {
      foregroundLocation: 'prompt',
      backgroundLocation: 'prompt',
      notifications: 'prompt',
    },
  });

  return (
    <main className="desk">
      <div className="phone-frame">
        <iframe ref={frame} title="Phone" src={PHONE_URL + query} {...size} />
        {phone && <PermissionPrompt phone={phone} />}
      </div>
      <div>
        <header>
          <img src={logoUrl} alt="" width={36} height={36} />
          <h1>Dayrounds preview</h1>
          <a href={WEB_PANEL_URL} target="_blank">
            Web admin panel
          </a>
          <a href={INBOX_URL} target="_blank">
            Mail inbox
          </a>
          <a href="/" target="_blank">
            Another phone
          </a>
        </header>
        {phone && (
          <div className="panels">
            <LoginPanel phone={phone} />
            <LocationPanel phone={phone} />
            <NotificationPanel phone={phone} />
            <SystemPanel phone={phone} />
            <PermissionPanel phone={phone} />
            <SharePanel phone={phone} />
            <Panel title="Model">
              <Choice label="Screen" options={SIZES} onChange={setSize} />
              <Choice
                label="System"
                options={OPERATING_SYSTEMS}
                onChange={setOperatingSystem}
              />
            </Panel>
          </div>
        )}
      </div>
    </main>
  );
}
