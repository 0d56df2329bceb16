import { LANGUAGES, type Language } from '../../../domain/schemas/primitives';
import type { TextFile } from '../../../domain/text-file';
import { POINT_TABLE, RECORD_TABLES } from './export-tables';

interface ReadmeValues {
  personName: string;
  organisationName: string;
  timeZone: string;
  exportedAt: string;
}

const README_TEXTS: Record<
  Language,
  (values: ReadmeValues) => {
    introduction: string;
    profile: string;
    notes: string;
  }
> = {
  en: ({ personName, organisationName, timeZone, exportedAt }) => ({
    introduction: `Everything that ${organisationName} held in Dayrounds about ${personName} on ${exportedAt}.`,
    profile: 'account, teams, leave, invite and the phone’s last status',
    notes: `CSV files open in any spreadsheet. Times are in ${timeZone}. In column names, ts is the time, Ms is milliseconds, M is metres and Mps is metres a second. Work days count from 0 for Sunday.`,
  }),
  es: ({ personName, organisationName, timeZone, exportedAt }) => ({
    introduction: `Todo lo que ${organisationName} guardaba en Dayrounds sobre ${personName} a fecha de ${exportedAt}.`,
    profile:
      'cuenta, equipos, permisos, invitación y último estado del teléfono',
    notes: `Los archivos CSV se abren en cualquier hoja de cálculo. Las horas son de ${timeZone}. En los nombres de columna, ts es la hora, Ms son milisegundos, M son metros y Mps son metros por segundo. Los días laborables cuentan desde 0, el domingo.`,
  }),
};

function renderSection(language: Language, values: ReadmeValues): string {
  const { introduction, profile, notes } = README_TEXTS[language](values);
  const fileLines = [
    `profile.json: ${profile}`,
    `${POINT_TABLE.fileName}-1.csv: ${POINT_TABLE.description[language]}`,
    ...RECORD_TABLES.map(
      ({ fileName, description }) =>
        `${fileName}.csv: ${description[language]}`,
    ),
  ];
  return [introduction, fileLines.join('\n'), notes].join('\n\n');
}

/** In every language, because the person may not be the one who asked for the export. */
export function buildReadme(values: ReadmeValues): TextFile {
  const sections = LANGUAGES.map(language => renderSection(language, values));
  return {
    name: 'README.txt',
    mimeType: 'text/plain',
    content: `${sections.join('\n\n---\n\n')}\n`,
  };
}
