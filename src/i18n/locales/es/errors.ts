import type { ErrorReason } from '../../../../domain/errors';
import {
  GEOFENCE_RADIUS_RANGE,
  LIMITS,
  SETTING_RANGES,
} from '../../../../domain/limits';

const { intervalSec, distanceFilterM, retentionDays, stationaryMin } =
  SETTING_RANGES;

export const errors: Record<ErrorReason, string> = {
  offline: 'No tienes conexión. Compruébala e inténtalo de nuevo.',
  unreachable:
    'No hemos podido conectar con Dayrounds. Comprueba tu conexión e inténtalo de nuevo.',
  unexpected: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
  signInRequired: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
  forbidden: 'No tienes permiso para hacer esto (403).',
  invalidInput: 'Este valor falta o no es válido.',
  tooManyAttempts: `Demasiados intentos. El límite es de ${LIMITS.attemptsPerAddress} en ${LIMITS.attemptWindowMin} minutos; inténtalo más tarde.`,
  signInThrottled:
    'Demasiados intentos. Inténtalo más tarde o restablece tu contraseña.',

  wrongCredentials: 'Correo o contraseña incorrectos. Inténtalo de nuevo.',
  wrongPassword: 'Esa contraseña no es correcta.',
  passwordConfirmationRequired:
    'Vuelve a escribir tu contraseña para confirmar.',
  accountDeactivated:
    'Esta cuenta se ha desactivado. Consulta a tu administrador.',
  accountIncomplete:
    'Esta cuenta no pertenece a ninguna organización. Únete con un código de invitación.',
  emailInUse: 'Ya existe una cuenta con este correo.',
  emailInvalid: 'Escribe un correo como nombre@example.com.',
  passwordRequired: 'Escribe tu contraseña.',
  passwordTooShort: `Usa al menos ${LIMITS.minPasswordLength} caracteres.`,
  passwordTooLong: `Usa como máximo ${LIMITS.maxPasswordLength} caracteres.`,
  nameRequired: 'Escribe un nombre.',
  nameTooLong: `Un nombre puede tener como máximo ${LIMITS.nameLength} caracteres.`,
  reasonRequired: 'Indica un motivo.',
  noteTooLong: `Usa como máximo ${LIMITS.noteLength} caracteres.`,
  timeZoneInvalid: 'Elige una zona horaria de la lista.',

  inviteCodeInvalid:
    'Escribe las 8 letras y cifras de tu código de invitación.',
  inviteNotFound: 'No reconocemos este código. Revísalo e inténtalo de nuevo.',
  inviteExpired: 'La invitación ha caducado, consulta a tu administrador',
  inviteUsed: 'Esta invitación ya se ha usado.',
  inviteLimitReached: `Puedes enviar ${LIMITS.invitesPerDay} invitaciones al día. Inténtalo mañana.`,
  alreadyMember: 'Esta persona ya está en tu organización.',

  memberNotFound: 'Esta persona no está en tu organización.',
  memberLimitReached: `Una organización puede tener como máximo ${LIMITS.membersPerOrganisation} miembros.`,
  memberDeactivated: 'Reactiva primero a esta persona.',
  memberIsAdmin: 'Los administradores no pertenecen a ningún equipo.',
  memberDeleted: 'Esta persona ha eliminado su cuenta.',
  memberStillActive:
    'Los miembros actuales descargan sus propios datos, en Privacidad.',
  lastAdmin: 'Eres el único administrador. Nombra antes a otra persona.',
  organisationNameMismatch:
    'Escribe el nombre de la organización tal como aparece.',

  teamNotFound: 'Este equipo no está en tu organización.',
  teamNameTaken: 'Ya existe un equipo con este nombre.',
  teamNotEmpty: 'Saca a todas las personas de este equipo antes de eliminarlo.',
  teamLimitReached: `Una organización puede tener como máximo ${LIMITS.teamsPerOrganisation} equipos.`,

  geofenceNotFound: 'Esta zona no está en tu organización.',
  geofenceLimitReached: `Una organización puede tener como máximo ${LIMITS.geofencesPerOrganisation} zonas.`,
  geofenceHistoryFull:
    'Hay demasiados cambios de zonas registrados. Los antiguos se borran al vencer el plazo de conservación.',
  coordinateInvalid:
    'Escribe una latitud y una longitud, como 52.6184, -1.4271.',
  radiusOutOfRange: `El radio debe estar entre ${GEOFENCE_RADIUS_RANGE.min} y ${GEOFENCE_RADIUS_RANGE.max} m.`,

  intervalOutOfRange: `El intervalo de seguimiento debe estar entre ${intervalSec.min} y ${intervalSec.max} segundos.`,
  distanceFilterOutOfRange: `El filtro de distancia debe estar entre ${distanceFilterM.min} y ${distanceFilterM.max} m.`,
  retentionOutOfRange: `Las rutas se pueden conservar entre ${retentionDays.min} y ${retentionDays.max} días.`,
  stationaryOutOfRange: `El umbral de parada debe estar entre ${stationaryMin.min} y ${stationaryMin.max} minutos.`,
  mileageRateOutOfRange: `La tarifa por distancia debe ser un número entre 0 y ${SETTING_RANGES.mileageRate.max}.`,
  currencyInvalid: 'Escribe un código de moneda de tres letras, como EUR.',
  workDaysRequired: 'Elige al menos un día laborable.',
  timeInvalid: 'Escribe una hora como 09:00.',
  outsideShift: 'Puedes hacerlo durante tu horario de trabajo.',
  consentOutdated: 'Las condiciones acaban de cambiar. Léelas de nuevo.',

  dateInvalid: 'Elige una fecha válida.',
  rangeReversed: 'La fecha final no puede ser anterior a la inicial.',
  rangeTooLong: `Elige como máximo ${LIMITS.rangeDays} días.`,
  reportMixesCurrencies:
    'Estas fechas se aprobaron en monedas distintas. Genera una hoja de horas por periodo.',
  reportTooLarge: `Un informe puede tener como máximo ${LIMITS.reportRows} filas. Elige menos días o un solo equipo.`,

  correctionEmpty: 'Cambia la entrada, la salida o la distancia.',
  correctionTimesIncomplete:
    'Este día necesita una hora de entrada y una de salida.',
  correctionTimesReversed: 'La salida debe ser posterior a la entrada.',
  correctionInFuture: 'Esa hora aún no ha llegado.',
  correctionNotFound: 'Esta solicitud no está en tu organización.',
  correctionAlreadyPending:
    'Ya hay una solicitud para este día a la espera de un administrador.',
  correctionAlreadyDecided: 'Esta solicitud ya tiene respuesta.',
  distanceOutOfRange: `La distancia debe ser un número entre 0 y ${LIMITS.correctedDistanceKm} km.`,
  notAWorkDay: 'Este no es un día laborable de esta persona.',
  attendanceNotFound: 'No hay nada registrado para este día.',
  periodLocked:
    'Esto cae en un periodo aprobado. Un administrador debe reabrirlo primero.',
  periodOverlaps: 'Parte de este periodo ya está aprobada.',
  periodUnfinished:
    'Un periodo se puede aprobar cuando termina su último turno.',
  periodHasRequests:
    'Responde a las solicitudes de corrección de este periodo antes de aprobarlo.',
  periodNotFound: 'Este periodo no está aprobado.',
  holidayExists: 'Esta fecha ya es festivo.',
  holidayLimitReached: `Una organización puede tener como máximo ${LIMITS.holidaysPerOrganisation} festivos.`,
  leaveOverlaps: 'Esta persona ya tiene permiso en alguno de estos días.',
  leaveLimitReached: `Una persona puede tener como máximo ${LIMITS.leavePeriodsPerMember} periodos de permiso.`,
};
