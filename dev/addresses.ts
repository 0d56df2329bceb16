// The local servers beside the emulators, whose ports are in firebase.json.
export const LOCAL_HOST = '127.0.0.1';

export const PREVIEW_PORT = 5173;
export const METRO_PORT = 8081;
export const SMTP_PORT = 1025;
export const INBOX_PORT = 1080;

export const PREVIEW_URL = `http://${LOCAL_HOST}:${PREVIEW_PORT}`;
export const PHONE_URL = `${PREVIEW_URL}/phone.html`;
export const WEB_PANEL_URL = `${PREVIEW_URL}/web-panel/`;
export const INBOX_URL = `http://${LOCAL_HOST}:${INBOX_PORT}`;

export const MAIL_CONFIG = {
  url: `smtp://${LOCAL_HOST}:${SMTP_PORT}`,
  from: 'Dayrounds <invites@dayrounds.example>',
};
