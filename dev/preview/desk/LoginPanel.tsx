import { useState, type ReactElement } from 'react';
import { DEMO_LOGINS } from '../../demo/demo-people';
import { TEST_PASSWORD } from '../../fixtures/document-builders';
import { Panel, type PanelProps } from './Panel';

export function LoginPanel({ phone: { controls } }: PanelProps): ReactElement {
  const [errorText, setErrorText] = useState<string>();

  async function switchUser(email: string): Promise<void> {
    setErrorText(undefined);
    try {
      await controls.signOut();
      await controls.signIn(email);
    } catch (error) {
      setErrorText(String(error));
    }
  }

  return (
    <Panel title="Test logins">
      {DEMO_LOGINS.map(({ email, description }) => (
        <button
          key={email}
          className="tile"
          onClick={() => void switchUser(email)}
        >
          <strong>{email}</strong>
          <small>{description}</small>
        </button>
      ))}
      <small>The password is {TEST_PASSWORD}</small>
      {errorText && <small role="alert">{errorText}</small>}
    </Panel>
  );
}
