import type {Translations} from '../en';

export const help: Translations['help'] = {
  title: '¿Necesitas comida hoy?',
  message: 'Habla con alguien que te puede ayudar. Es gratis.',
  callHelpline: 'Llamar al {{number}}',
  hotline: 'Línea contra el hambre',
  hotlineDetails: 'Línea contra el Hambre del USDA\n{{number}}, entre semana',
};
