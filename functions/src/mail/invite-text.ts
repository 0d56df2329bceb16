import type { Language } from '../../../domain/schemas/primitives';

/** Plain text throughout: the HTML renderer escapes it. */
export interface InviteText {
  subject: string;
  introduction: string;
  codeLabel: string;
  validity: string;
  steps: string[];
  privacy: string;
  footer: string;
}

interface InviteValues {
  organisationName: string;
  inviterName: string;
  expiry: string;
}

export const INVITE_TEXTS: Record<
  Language,
  (values: InviteValues) => InviteText
> = {
  en: ({ organisationName, inviterName, expiry }) => ({
    subject: `Join ${organisationName} on Dayrounds`,
    introduction: `${inviterName} has invited you to Dayrounds, the app that ${organisationName} uses for attendance and for sharing locations during work hours.`,
    codeLabel: 'Your invite code',
    validity: `It works once, until ${expiry}.`,
    steps: [
      'Install Dayrounds on your phone.',
      'Tap “Join with invite code”.',
      'Enter the code and choose a password.',
    ],
    privacy:
      'Joining doesn’t share your location. The app first shows you what is collected and who sees it. You decide, and you can switch sharing off at any time.',
    footer: 'If you weren’t expecting this invite, you can ignore it.',
  }),
  es: ({ organisationName, inviterName, expiry }) => ({
    subject: `Únete a ${organisationName} en Dayrounds`,
    introduction: `${inviterName} te ha invitado a Dayrounds, la aplicación que usa ${organisationName} para la asistencia y para compartir la ubicación en horario de trabajo.`,
    codeLabel: 'Tu código de invitación',
    validity: `Sirve una sola vez, hasta el ${expiry}.`,
    steps: [
      'Instala Dayrounds en tu teléfono.',
      'Toca «Unirse con un código».',
      'Escribe el código y elige una contraseña.',
    ],
    privacy:
      'Al unirte no compartes tu ubicación. La aplicación te muestra primero qué se recoge y quién lo ve. Tú decides, y puedes dejar de compartirla cuando quieras.',
    footer: 'Si no esperabas esta invitación, puedes ignorarla.',
  }),
};
