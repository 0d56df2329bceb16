import type { ReactElement } from 'react';
import { Panel, useDeviceState, type PanelProps } from './Panel';

export function SharePanel({ phone }: PanelProps): ReactElement {
  const { sharedFiles, sharedTexts, clipboardText } = useDeviceState(phone);

  return (
    <Panel title="Shared and copied">
      {sharedFiles.map(({ name, mimeType, content }, index) => (
        <a
          key={index}
          download={name}
          href={`data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`}
        >
          {name}
        </a>
      ))}
      {sharedTexts.map((text, index) => (
        <div key={index} className="tile">
          {text}
        </div>
      ))}
      <small>Clipboard: {clipboardText ?? 'empty'}</small>
    </Panel>
  );
}
