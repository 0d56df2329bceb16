// The employee's main screens in Spanish, whose texts are the longest.
import { getShiftTime, recordJourney } from '../../../e2e/phone/employee-phone';
import {
  findText,
  openTab,
  pressButton,
  pressSheetButton,
  waitForHeading,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { NEW_INSTALL_PERMISSIONS } from '../../stand-ins/device-state';
import { openEmployee } from '../open-employee';
import type { Scenarios } from '../scenario';

const language = 'es-ES';

export const scenarios: Scenarios = {
  async auth({ openPhone, capture }) {
    const { page } = await openPhone({ language });
    await waitForHeading(page, 'Hola de nuevo');
    await capture('sign-in');

    await pressButton(page, 'Crear organización');
    await page.getByRole('textbox', { name: 'Tu nombre' }).fill('Lucía');
    await capture('create');

    await findText(page, /^Fuera de este horario/).scrollIntoViewIfNeeded();
    await capture('create-hours');

    await pressButton(page, 'Atrás');
    await waitForHeading(page, '¿Descartar los cambios?');
    await capture('discard');
  },

  async consent(context) {
    const { page } = await openEmployee(context, {
      consent: null,
      phone: {
        language,
        permissions: NEW_INSTALL_PERMISSIONS,
        permissionAnswers: { backgroundLocation: 'deny' },
      },
    });
    await waitForText(page, 'Aceptar');
    await context.capture('consent');

    await pressButton(page, 'Aceptar');
    await waitForText(page, 'Abrir ajustes');
    await context.capture('permissions');
  },

  async home(context) {
    const { capture } = context;
    const startTime = getShiftTime('14:00');
    const phone = await openEmployee(context, {
      phone: { language, startTime },
    });
    const { page, controls } = phone;
    await page.getByRole('switch').click();
    await waitForHeading(page, 'Registrando');
    await recordJourney(phone, '14:08');
    await capture('home-offline');

    await controls.setOnline(true);
    await waitForText(page, 'Al día');
    await findText(page, 'Consentimiento').scrollIntoViewIfNeeded();
    await capture('home-end');

    await pressButton(page, 'Descansar');
    await waitForText(page, '15 minutos');
    await capture('break');
  },

  async privacy(context) {
    const { capture } = context;
    const { page } = await openEmployee(context, { phone: { language } });
    await openTab(page, 'Privacidad');
    await waitForText(page, 'Has aceptado compartir');
    await capture('privacy');

    await pressButton(page, 'Retirar el consentimiento');
    await waitForHeading(page, '¿Retirar tu consentimiento?');
    await capture('withdraw');
    await pressSheetButton(page, 'Cancelar');

    await pressButton(page, 'Estado del seguimiento');
    await waitForText(page, 'Este teléfono está listo');
    await capture('health');
    await pressButton(page, 'Atrás');

    await pressButton(page, 'Cuenta y tema');
    await waitForHeading(page, 'Tema');
    await capture('account');

    await pressButton(page, 'Cerrar sesión');
    await waitForHeading(page, '¿Cerrar sesión?');
    await capture('sign-out');
  },
};
